import { CHECK_IN_SCORES } from "@leeward/rules/checkIn";
import { StyleSheet, View } from "react-native";
import { useStyles } from "../../context/ThemeContext";
import { t } from "../../locales";
import { radius, space, TOUCH_TARGET } from "../../src/design";
import { formatNumber } from "../../utils/format";
import { ErrorText, Inline, Text, Touchable } from "../ui";

/** One question of the check-in. `name` is "mood" or "craving". */
export function Scale({ missing, name, onChoose, score }) {
  const styles = useStyles(buildStyles);
  const labels = t(`ritual.checkIn.${name}`);
  const endLabels = { [CHECK_IN_SCORES[0]]: labels.low, [CHECK_IN_SCORES.at(-1)]: labels.high };

  return (
    <View style={styles.scale}>
      <Text heading={2} variant="cardTitle">
        {labels.question}
      </Text>
      <View aria-label={labels.question} role="radiogroup" style={styles.steps}>
        {CHECK_IN_SCORES.map((value) => (
          <Touchable
            aria-checked={value === score}
            aria-label={
              endLabels[value] && t("ritual.checkIn.scaleEnd", { value, word: endLabels[value] })
            }
            key={value}
            onPress={() => onChoose(name, value)}
            role="radio"
            style={[styles.step, value === score && styles.selected]}
          >
            <Text variant="cardTitle">{formatNumber(value)}</Text>
          </Touchable>
        ))}
      </View>
      <Inline aria-hidden spread>
        <Text tone="faint" variant="label">
          {labels.low}
        </Text>
        <Text tone="faint" variant="label">
          {labels.high}
        </Text>
      </Inline>
      <ErrorText>{missing && labels.missing}</ErrorText>
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    scale: { gap: space.sm },
    selected: { backgroundColor: colors.sageSoft, borderColor: colors.sage },
    step: {
      alignItems: "center",
      backgroundColor: colors.inset,
      borderColor: colors.inset,
      borderRadius: radius.control,
      borderWidth: 2,
      flex: 1,
      justifyContent: "center",
      minHeight: TOUCH_TARGET + space.xs,
    },
    // Five full targets still fit a phone 320 points wide.
    steps: { flexDirection: "row", gap: 7 },
  });
}

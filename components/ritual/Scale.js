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
  const words = t(`ritual.checkIn.${name}`);
  const ends = { [CHECK_IN_SCORES[0]]: words.low, [CHECK_IN_SCORES.at(-1)]: words.high };

  return (
    <View style={styles.scale}>
      <Text heading={2} variant="cardTitle">
        {words.question}
      </Text>
      <View aria-label={words.question} role="radiogroup" style={styles.steps}>
        {CHECK_IN_SCORES.map((value) => (
          <Touchable
            aria-checked={value === score}
            aria-label={ends[value] && t("ritual.checkIn.scaleEnd", { value, word: ends[value] })}
            key={value}
            onPress={() => onChoose(name, value)}
            role="radio"
            style={[styles.step, value === score && styles.chosen]}
          >
            <Text variant="cardTitle">{formatNumber(value)}</Text>
          </Touchable>
        ))}
      </View>
      <Inline aria-hidden spread>
        <Text tone="faint" variant="label">
          {words.low}
        </Text>
        <Text tone="faint" variant="label">
          {words.high}
        </Text>
      </Inline>
      <ErrorText>{missing && words.missing}</ErrorText>
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    chosen: { backgroundColor: colors.sageSoft, borderColor: colors.sage, borderWidth: 2 },
    scale: { gap: space.sm },
    step: {
      alignItems: "center",
      backgroundColor: colors.inset,
      borderRadius: radius.control,
      flex: 1,
      justifyContent: "center",
      minHeight: TOUCH_TARGET + space.xs,
    },
    // Five full targets still fit a phone 320 points wide.
    steps: { flexDirection: "row", gap: 7 },
  });
}

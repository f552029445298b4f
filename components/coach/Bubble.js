import { StyleSheet, View } from "react-native";
import { useStyles } from "../../context/ThemeContext";
import { t } from "../../locales";
import { radius, space } from "../../src/design";
import { Text } from "../ui";

/** `speaker` is "user" or "coach". A reply still being written ends in a caret. */
export function Bubble({ speaker, text, writing }) {
  const styles = useStyles(buildStyles);
  return (
    <View
      accessible
      aria-label={writing ? t("coach.writing") : t(`coach.said.${speaker}`, { text })}
      role="article"
      style={[styles.bubble, styles[speaker]]}
    >
      <Text selectable={!writing}>
        {text}
        {writing ? <View style={styles.caret} /> : null}
      </Text>
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    bubble: {
      borderRadius: radius.card,
      maxWidth: "86%",
      paddingHorizontal: space.base,
      paddingVertical: space.md,
    },
    caret: {
      backgroundColor: colors.text,
      height: 15,
      transform: [{ translateX: 3 }, { translateY: 2 }],
      width: 4,
    },
    coach: {
      alignSelf: "flex-start",
      backgroundColor: colors.card,
      borderBottomLeftRadius: space.xs,
    },
    user: {
      alignSelf: "flex-end",
      backgroundColor: colors.sageSoft,
      borderBottomRightRadius: space.xs,
    },
  });
}

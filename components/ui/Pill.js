import { StyleSheet, View } from "react-native";
import { useStyles } from "../../context/ThemeContext";
import { radius, space } from "../../src/design";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function Pill({ icon, label, tone = "sage" }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={[styles.pill, tone === "sage" && styles.sage]}>
      {icon ? <Icon glyph={icon} size={14} tone={tone} /> : null}
      <Text style={styles.label} tone={tone} variant="labelStrong">
        {label}
      </Text>
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    label: { flexShrink: 1 },
    pill: {
      alignItems: "center",
      backgroundColor: colors.inset,
      borderRadius: radius.pill,
      flexDirection: "row",
      gap: space.xs,
      maxWidth: "100%",
      paddingHorizontal: space.md,
      paddingVertical: space.xs,
    },
    sage: { backgroundColor: colors.sageSoft },
  });
}

import { ActivityIndicator, StyleSheet } from "react-native";
import { useColors, useStyles } from "../../context/ThemeContext";
import { radius, space, TOUCH_TARGET } from "../../src/design";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const TONES = {
  danger: "danger",
  outline: "text",
  primary: "onAccent",
  quiet: "text",
  sage: "onAccent",
  soft: "sage",
};

export function Button({
  busy,
  compact,
  icon,
  label,
  onPress,
  style,
  variant = "primary",
  ...props
}) {
  const colors = useColors();
  const styles = useStyles(buildStyles);
  const tone = TONES[variant];
  return (
    <Touchable
      aria-busy={busy}
      onPress={() => busy || onPress()}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
      {...props}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors[tone]} /> : null}
      {icon && !busy ? <Icon glyph={icon} size={compact ? 18 : 20} tone={tone} /> : null}
      <Text centered style={styles.label} tone={tone} variant="button">
        {label}
      </Text>
    </Touchable>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    button: {
      alignItems: "center",
      borderRadius: radius.card,
      flexDirection: "row",
      gap: space.sm,
      justifyContent: "center",
      maxWidth: "100%",
      minHeight: 54,
      paddingHorizontal: space.base,
      paddingVertical: space.sm,
    },
    compact: { borderRadius: radius.pill, minHeight: TOUCH_TARGET },
    danger: { borderColor: colors.danger, borderWidth: 1 },
    label: { flexShrink: 1 },
    outline: { borderColor: colors.outline, borderWidth: 1 },
    primary: { backgroundColor: colors.accent },
    quiet: { minHeight: TOUCH_TARGET },
    sage: { backgroundColor: colors.sage },
    soft: { backgroundColor: colors.sageSoft },
  });
}

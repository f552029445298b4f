import { StyleSheet } from "react-native";
import { useStyles } from "../../context/ThemeContext";
import { radius, TOUCH_TARGET } from "../../src/design";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const TONES = { card: "text", inset: "text", plain: "secondary", primary: "onAccent" };

export function IconButton({ icon, label, style, variant = "card", ...props }) {
  const styles = useStyles(buildStyles);
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      <Icon glyph={icon} tone={TONES[variant]} />
    </Touchable>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    button: {
      alignItems: "center",
      borderRadius: radius.pill,
      height: TOUCH_TARGET,
      justifyContent: "center",
      width: TOUCH_TARGET,
    },
    card: { backgroundColor: colors.card },
    inset: { backgroundColor: colors.inset },
    primary: { backgroundColor: colors.accent },
  });
}

import { Text as NativeText, StyleSheet } from "react-native";
import { useStyles } from "../../context/ThemeContext";
import { typography } from "../../src/design";

const TONES = ["danger", "faint", "onAccent", "sage", "secondary", "text", "warning"];
// At a larger scale, one word in these variants overflows a screen that is 320 points wide.
const MAX_FONT_SCALES = { display: 1.5, hero: 1.5, title: 1.8 };

/** `variant` names a typography token, `tone` a colour, and `heading` a level from 1 to 3. */
export function Text({ centered, heading, style, tone = "text", variant = "body", ...props }) {
  const tones = useStyles(buildTones);
  return (
    <NativeText
      {...(heading && { "aria-level": heading, role: "heading" })}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[styles[variant], tones[tone], centered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...typography, centered: { textAlign: "center" } });

function buildTones(colors) {
  return StyleSheet.create(
    Object.fromEntries(TONES.map((tone) => [tone, { color: colors[tone] }])),
  );
}

import { StyleSheet, View } from "react-native";
import { useStyles } from "../../context/ThemeContext";
import { radius, space } from "../../src/design";
import { Touchable } from "./Touchable";

/** A padded box, sage when `soft`, that can be tapped when it has `onPress`. */
export function Card({ soft, style, ...props }) {
  const styles = useStyles(buildStyles);
  const Box = props.onPress ? Touchable : View;
  return <Box style={[styles.card, soft && styles.soft, style]} {...props} />;
}

function buildStyles(colors) {
  return StyleSheet.create({
    card: {
      backgroundColor: colors.card,
      borderRadius: radius.card,
      gap: space.md,
      padding: space.base,
    },
    soft: { backgroundColor: colors.sageSoft },
  });
}

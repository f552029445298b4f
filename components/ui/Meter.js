import { StyleSheet, View } from "react-native";
import { useStyles } from "../../context/ThemeContext";
import { radius } from "../../src/design";

/** A bar filled from 0 to 1. Without a `label` it is decoration beside words that say the same. */
export function Meter({ fill, label, style }) {
  const styles = useStyles(buildStyles);
  const percent = Math.round(100 * Math.min(1, Math.max(0, fill)));
  const spoken = label && {
    accessible: true,
    "aria-label": label,
    "aria-valuemax": 100,
    "aria-valuemin": 0,
    "aria-valuenow": percent,
    role: "progressbar",
  };
  return (
    <View style={[styles.track, style]} {...spoken}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    fill: { backgroundColor: colors.sage, borderRadius: radius.pill, height: 8 },
    track: { backgroundColor: colors.track, borderRadius: radius.pill, overflow: "hidden" },
  });
}

import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useReducedMotion } from "react-native-reanimated";
import { useStyles } from "../../context/ThemeContext";
import { radius } from "../../src/design";

const FAINTEST = 0.2;

export function SwellDisc({ empty, full, fullness, opacity }) {
  const styles = useStyles(buildStyles);
  const still = useReducedMotion();
  const swell = useAnimatedStyle(() => ({
    opacity: still ? opacity * (FAINTEST + (1 - FAINTEST) * fullness.get()) : opacity,
    transform: [{ scale: still ? full : empty + (full - empty) * fullness.get() }],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, styles.disc, swell]} />;
}

function buildStyles(colors) {
  return StyleSheet.create({ disc: { backgroundColor: colors.sage, borderRadius: radius.pill } });
}

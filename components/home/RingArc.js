import { memo, useEffect } from "react";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import { Path } from "react-native-svg";
import { useColors } from "../../context/ThemeContext";
import { motion } from "../../src/design";
import { RING_LENGTH, RING_PATH } from "./ringShape";

const AnimatedPath = Animated.createAnimatedComponent(Path);
// A new ring shows a dot where it is about to grow.
const SMALLEST_FILL = 0.001;

export const RingArc = memo(function RingArc({ fill }) {
  const colors = useColors();
  const shown = useSharedValue(SMALLEST_FILL);
  const sweep = useAnimatedProps(() => ({ strokeDashoffset: RING_LENGTH * (1 - shown.get()) }));

  useEffect(() => {
    shown.set(withTiming(Math.max(SMALLEST_FILL, fill), { duration: motion.ringSweepMs }));
  }, [fill, shown]);

  return (
    <AnimatedPath
      {...RING_PATH}
      animatedProps={sweep}
      stroke={colors.sage}
      strokeDasharray={RING_LENGTH}
      strokeLinecap="round"
    />
  );
});

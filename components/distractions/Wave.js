import Sailboat from "lucide-react-native/icons/sailboat";
import { memo, useId } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useReducedMotion } from "react-native-reanimated";
import { Defs, LinearGradient, Path, Stop, Svg } from "react-native-svg";
import { useColors } from "../../context/ThemeContext";
import { t } from "../../locales";
import { space } from "../../src/design";
import { useFrameSeconds } from "../breathing";
import { Icon } from "../ui";

const WIDTH = 280;
const HEIGHT = 150;
const BASELINE_Y = HEIGHT - 2;
const AMPLITUDE = 96;
const BOAT_SIZE = 40;

function getSurfaceY(x) {
  "worklet";
  return BASELINE_Y - AMPLITUDE * Math.exp(-(((x - WIDTH / 2) / 62) ** 2));
}

const SAMPLE_XS = Array.from({ length: WIDTH / 2 - 1 }, (_, index) => 2 * index + 2);
const SURFACE_PATH = `M${SAMPLE_XS.map((x) => `${x} ${getSurfaceY(x).toFixed(2)}`).join("L")}`;

/** A boat that crosses one wave in `durationSec`. With reduced motion it stays on the crest. */
export const Wave = memo(function Wave({ durationSec, startedAt }) {
  const colors = useColors();
  const gradientId = useId();
  const isMotionReduced = useReducedMotion();
  const seconds = useFrameSeconds(startedAt, durationSec);
  const boatStyle = useAnimatedStyle(() => {
    const x =
      BOAT_SIZE / 2 + (WIDTH - BOAT_SIZE) * (isMotionReduced ? 0.5 : seconds.get() / durationSec);
    const tilt = Math.atan((getSurfaceY(x + 1) - getSurfaceY(x - 1)) / 2);
    return {
      transform: [
        { translateX: x - BOAT_SIZE / 2 },
        { translateY: getSurfaceY(x) - BOAT_SIZE },
        { rotate: `${tilt}rad` },
      ],
    };
  });

  return (
    <View
      accessible
      aria-label={t("crisis.exercises.wave.picture")}
      role="img"
      style={styles.container}
    >
      <Svg height={HEIGHT} width={WIDTH}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" x2="0" y1="0" y2="1">
            <Stop offset="0" stopColor={colors.sage} stopOpacity={0.4} />
            <Stop offset="1" stopColor={colors.sage} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path
          d={SURFACE_PATH}
          fill={`url(#${gradientId})`}
          stroke={colors.sage}
          strokeLinecap="round"
          strokeWidth={3}
        />
      </Svg>
      <Animated.View style={[styles.boat, boatStyle]}>
        <Icon glyph={Sailboat} size={BOAT_SIZE} strokeWidth={1.6} />
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  boat: { left: 0, position: "absolute", top: 0, transformOrigin: "center bottom" },
  container: { alignSelf: "center", marginBottom: space.base },
});

import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Circle, Svg } from "react-native-svg";
import { useColors } from "../../context/ThemeContext";
import { space } from "../../src/design";
import { Icon } from "../ui";

const CENTER = { cx: 50, cy: 50 };
const OUTER_RADIUS = 48;
const CIRCUMFERENCE = 2 * Math.PI * OUTER_RADIUS;

/** Draws `icon` inside concentric circles. `progress`, from 0 to 1, fills the outer circle. */
export function IconRing({ icon, progress = 0 }) {
  const colors = useColors();
  const size = Math.min(240, useWindowDimensions().height / 4);
  return (
    <View aria-hidden style={[styles.container, { height: size, width: size }]}>
      <Svg height={size} viewBox="0 0 100 100" width={size}>
        <Circle {...CENTER} fill="none" r={OUTER_RADIUS} stroke={colors.track} strokeWidth={0.5} />
        <Circle {...CENTER} fill={colors.sage} opacity={0.11} r={41} />
        <Circle {...CENTER} fill={colors.sage} opacity={0.17} r={33} />
        <Circle {...CENTER} fill={colors.sage} r={25} />
        {progress > 0 ? (
          <Circle
            {...CENTER}
            fill="none"
            r={OUTER_RADIUS}
            stroke={colors.sage}
            strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeLinecap="round"
            strokeWidth={2}
            transform="rotate(-90 50 50)"
          />
        ) : null}
      </Svg>
      <View style={styles.icon}>
        <Icon glyph={icon} size={size / 5} tone="onAccent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    alignSelf: "center",
    justifyContent: "center",
    marginBottom: space.sm,
  },
  icon: { position: "absolute" },
});

import { useDeferredValue } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useStyles } from "../../context/ThemeContext";
import { t } from "../../locales";
import { radius, space } from "../../src/design";
import { formatNumber } from "../../utils/format";
import { Text } from "../ui";
import { Swell } from "./Swell";

const LARGEST = 380;
const SMALLEST = 160;
const ROOM_FOR_THE_REST = 400;

export function BreathingCircle({ secondsLeft, startedAt }) {
  const styles = useStyles(buildStyles);
  const { height, width } = useWindowDimensions();
  // The circle comes first: the animation library is set to work once it is on screen.
  const moving = useDeferredValue(true, false);
  const room = Math.min(width - 2 * space.xxl, height - ROOM_FOR_THE_REST);
  const size = Math.max(SMALLEST, Math.min(LARGEST, room));

  return (
    <View
      accessible
      aria-label={t("crisis.breathing.circle")}
      role="img"
      style={[styles.ring, { height: size, width: size }]}
    >
      {moving ? <Swell startedAt={startedAt} /> : null}
      <View style={styles.core}>
        <Text
          allowFontScaling={false}
          style={{ fontSize: size / 5, lineHeight: size / 4 }}
          tone="onAccent"
          variant="hero"
        >
          {formatNumber(secondsLeft)}
        </Text>
      </View>
    </View>
  );
}

function buildStyles(colors) {
  const round = { alignItems: "center", borderRadius: radius.pill, justifyContent: "center" };
  return StyleSheet.create({
    core: { ...round, backgroundColor: colors.sage, height: "42%", width: "42%" },
    ring: { ...round, borderColor: colors.track, borderWidth: 1 },
  });
}

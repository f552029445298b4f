import { DAY_MINUTES } from "@leeward/rules/time";
import { useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { useColors } from "../../context/ThemeContext";
import { t } from "../../locales";
import { space } from "../../src/design";
import { formatNumber } from "../../utils/format";
import { Text } from "../ui";
import { RingArc } from "./RingArc";
import { RING_PATH, RING_SIZE } from "./ringShape";

/** Days free, or days to go before the quit date. The first hour shows the `stopwatch`. */
export function Ring({ progress, stopwatch }) {
  const colors = useColors();
  // The numbers come first: the animation library loads once they are on screen.
  const arcReady = useDeferredValue(true, false);
  const waiting = progress.countdownMinutes > 0;
  const minutes = waiting ? progress.countdownMinutes : progress.minutes;
  const days = Math.floor(minutes / DAY_MINUTES);
  const caption = t(waiting ? "home.ring.daysToGo" : "home.ring.daysFree", { count: days });
  const rest = t("home.ring.hoursMinutes", {
    hours: Math.floor((minutes % DAY_MINUTES) / 60),
    minutes: minutes % 60,
  });

  return (
    <View
      accessible
      aria-label={t("home.ring.spoken", { caption, days, rest })}
      role="img"
      style={styles.ring}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg height="100%" viewBox={`0 0 ${RING_SIZE} ${RING_SIZE}`} width="100%">
          <Path {...RING_PATH} stroke={colors.track} />
          {arcReady && !waiting ? <RingArc fill={progress.ringFill} /> : null}
        </Svg>
      </View>
      <Text variant={days < 1000 ? "hero" : "display"}>{formatNumber(days)}</Text>
      <Text variant="bodyStrong">{caption}</Text>
      <Text style={styles.rest} tone="faint" variant="label">
        {!waiting && minutes < 60 ? stopwatch : rest}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  rest: { fontVariant: ["tabular-nums"] },
  ring: {
    alignItems: "center",
    justifyContent: "center",
    marginTop: space.sm,
    minHeight: RING_SIZE,
    paddingVertical: space.huge,
  },
});

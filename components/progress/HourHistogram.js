import { StyleSheet, View } from "react-native";
import { Rect, Svg } from "react-native-svg";
import { useColors } from "../../context/ThemeContext";
import { space } from "../../src/design";
import { formatDate } from "../../utils/format";
import { Card, Text } from "../ui";

const AXIS_HOURS = [0, 6, 12, 18];
const HEIGHT = 88;
const MIN_BAR_HEIGHT = 3;
// Prevents a single craving from being drawn as a full-height peak.
const MIN_SCALE_COUNT = 4;

/** `counts` has one entry per local hour. `peakHour` is highlighted unless it is null. */
export function HourHistogram({ counts, label, peakHour }) {
  const colors = useColors();
  const maxCount = Math.max(MIN_SCALE_COUNT, ...counts);

  function getBarColor(hour) {
    if (counts[hour] === 0) return colors.track;
    return peakHour === null || hour === peakHour ? colors.sage : colors.outline;
  }

  return (
    <Card accessible aria-label={label} role="img" style={styles.card}>
      <Svg height={HEIGHT} width="100%">
        {counts.map((cravingCount, hour) => {
          const height = Math.max(MIN_BAR_HEIGHT, (HEIGHT * cravingCount) / maxCount);
          return (
            <Rect
              fill={getBarColor(hour)}
              height={height}
              key={hour}
              rx={3}
              width="3%"
              x={`${(100 * hour) / counts.length}%`}
              y={HEIGHT - height}
            />
          );
        })}
      </Svg>
      <View style={styles.axis}>
        {AXIS_HOURS.map((hour) => (
          <Text key={hour} style={styles.axisLabel} tone="faint" variant="label">
            {formatDate(new Date(2001, 0, 1, hour), "hour")}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: "row" },
  axisLabel: { flex: 1, paddingRight: space.sm },
  card: { gap: space.xs },
});

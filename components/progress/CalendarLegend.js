import { StyleSheet, View } from "react-native";
import { useStyles } from "../../context/ThemeContext";
import { t } from "../../locales";
import { space } from "../../src/design";
import { Inline, Text } from "../ui";
import { buildMarkerStyles } from "./calendarStyles";

const MARKERS = ["quitDay", "free", "checkIn", "slip"];

/** Hidden from screen readers, because each day's label names its markers. */
export function CalendarLegend() {
  const markerStyles = useStyles(buildMarkerStyles);
  return (
    <Inline aria-hidden centered style={styles.legend}>
      {MARKERS.map((marker) => (
        <Inline key={marker} style={styles.item}>
          <View style={[styles.swatch, markerStyles[marker]]} />
          <Text tone="faint" variant="label">
            {t(`progress.calendar.markers.${marker}`)}
          </Text>
        </Inline>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  item: { gap: 6 },
  legend: { columnGap: space.md, padding: space.sm },
  swatch: { borderRadius: 5, height: 14, width: 14 },
});

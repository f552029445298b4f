import { StyleSheet, View } from "react-native";
import { useStyles } from "../../context/ThemeContext";
import { t } from "../../locales";
import { radius, TOUCH_TARGET } from "../../src/design";
import { dayOfMonth } from "../../utils/calendar";
import { formatDate, formatNumber } from "../../utils/format";
import { Text, Touchable } from "../ui";
import { buildMarkerStyles } from "./calendarStyles";

const STATUS_TONES = {
  free: "onAccent",
  inProgress: "text",
  quitDay: "sage",
  slip: "warning",
  untracked: "faint",
};

/** `summary` comes from `summarizeDay`. */
export function CalendarDay({ onPress, summary: { checkIn, day, status }, today }) {
  const styles = useStyles(buildStyles);
  const markerStyles = useStyles(buildMarkerStyles);
  const labels = t("progress.calendar.markers");
  const labelParts = [formatDate(day, "weekdayDay"), labels[status], checkIn && labels.checkIn];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(", ")}
      // After westward travel, a check-in can be dated tomorrow.
      disabled={day > today && !checkIn}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.tile, day === today && styles.today, markerStyles[status]]}>
        <Text tone={STATUS_TONES[status]} variant="labelStrong">
          {formatNumber(dayOfMonth(day))}
        </Text>
        {checkIn ? (
          <View
            style={[markerStyles.checkIn, styles.dot, status === "free" && styles.dotInverted]}
          />
        ) : null}
      </View>
    </Touchable>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    cell: { padding: 2 },
    dot: { bottom: 5, position: "absolute" },
    dotInverted: { backgroundColor: colors.onAccent },
    tile: {
      alignItems: "center",
      borderRadius: radius.control,
      justifyContent: "center",
      minHeight: TOUCH_TARGET,
      paddingVertical: 10,
    },
    today: { borderColor: colors.text, borderWidth: 1 },
  });
}

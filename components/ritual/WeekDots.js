import { shiftDay } from "@leeward/rules/days";
import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";
import { useStyles } from "../../context/ThemeContext";
import { t } from "../../locales";
import { radius, space } from "../../src/design";
import { formatDate } from "../../utils/format";
import { Icon, Text } from "../ui";

const DAYS_AGO = [6, 5, 4, 3, 2, 1, 0];

export function WeekDots({ checkInDays, today }) {
  const styles = useStyles(buildStyles);
  const days = DAYS_AGO.map((daysAgo) => shiftDay(today, -daysAgo));
  const recentCheckInDays = days.filter((day) => checkInDays.includes(day));
  const accessibilityLabel = t(
    recentCheckInDays.length > 0 ? "ritual.week.some" : "ritual.week.none",
    {
      days: recentCheckInDays.map((day) => formatDate(day, "weekday")).join(", "),
    },
  );

  return (
    <View accessible aria-label={accessibilityLabel} role="img" style={styles.week}>
      {days.map((day) => (
        <View key={day} style={styles.day}>
          <View
            style={[
              styles.dot,
              day === today && styles.today,
              recentCheckInDays.includes(day) && styles.checkedIn,
            ]}
          >
            {recentCheckInDays.includes(day) ? (
              <Icon glyph={Check} size={16} tone="onAccent" />
            ) : null}
          </View>
          <Text tone={day === today ? "text" : "faint"} variant="label">
            {formatDate(day, "weekdayLetter")}
          </Text>
        </View>
      ))}
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    checkedIn: { backgroundColor: colors.sage, borderColor: colors.sage },
    day: { alignItems: "center", gap: space.xs },
    dot: {
      alignItems: "center",
      backgroundColor: colors.card,
      borderColor: colors.track,
      borderRadius: radius.pill,
      borderWidth: 1,
      height: 30,
      justifyContent: "center",
      width: 30,
    },
    today: { borderColor: colors.sage, borderWidth: 2 },
    week: {
      flexDirection: "row",
      justifyContent: "space-between",
      marginBottom: space.sm,
      paddingHorizontal: space.xs,
    },
  });
}

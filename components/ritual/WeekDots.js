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
  const days = DAYS_AGO.map((count) => shiftDay(today, -count));
  const ticked = days.filter((day) => checkInDays.includes(day));
  const sentence = t(ticked.length > 0 ? "ritual.week.some" : "ritual.week.none", {
    days: ticked.map((day) => formatDate(day, "weekday")).join(", "),
  });

  return (
    <View accessible aria-label={sentence} role="img" style={styles.week}>
      {days.map((day) => (
        <View key={day} style={styles.day}>
          <View
            style={[
              styles.dot,
              day === today && styles.today,
              ticked.includes(day) && styles.ticked,
            ]}
          >
            {ticked.includes(day) ? <Icon glyph={Check} size={16} tone="onAccent" /> : null}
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
    day: { alignItems: "center", gap: space.xs },
    dot: {
      alignItems: "center",
      backgroundColor: colors.card,
      borderRadius: radius.pill,
      height: 30,
      justifyContent: "center",
      width: 30,
    },
    ticked: { backgroundColor: colors.sage },
    today: { borderColor: colors.sage, borderWidth: 2 },
    week: {
      flexDirection: "row",
      justifyContent: "space-between",
      marginBottom: space.sm,
      paddingHorizontal: space.xs,
    },
  });
}

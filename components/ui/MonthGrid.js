import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { t } from "../../locales";
import { space } from "../../src/design";
import { monthOf, shiftMonth, weeksOfMonth } from "../../utils/calendar";
import { formatDate } from "../../utils/format";
import { Card } from "./Card";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

/** One month (YYYY-MM) that pages between `firstDay` and `lastDay`. `renderDay` draws each cell. */
export function MonthGrid({ children, firstDay, lastDay, month, onMonthChange, renderDay }) {
  const weeks = weeksOfMonth(month);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          disabled={month <= monthOf(firstDay)}
          icon={ChevronLeft}
          label={t("common.pickers.previousMonth")}
          onPress={() => onMonthChange(shiftMonth(month, -1))}
          variant="plain"
        />
        <Text aria-live="polite" centered style={styles.cell} variant="cardTitle">
          {formatDate(`${month}-01`, "month")}
        </Text>
        <IconButton
          disabled={month >= monthOf(lastDay)}
          icon={ChevronRight}
          label={t("common.pickers.nextMonth")}
          onPress={() => onMonthChange(shiftMonth(month, 1))}
          variant="plain"
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weeks[1].map((day) => (
          <Text centered key={day} style={styles.cell} tone="faint" variant="label">
            {formatDate(day, "weekdayLetter")}
          </Text>
        ))}
      </View>
      <View>
        {weeks.map((week, row) => (
          <View key={row} style={styles.row}>
            {week.map((day, weekday) => (
              <View key={weekday} style={styles.cell}>
                {day ? renderDay(day) : null}
              </View>
            ))}
          </View>
        ))}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.sm },
  cell: { flex: 1 },
  row: { alignItems: "center", flexDirection: "row" },
});

import { useState } from "react";
import { StyleSheet } from "react-native";
import { useStyles } from "../../context/ThemeContext";
import { radius, TOUCH_TARGET } from "../../src/design";
import { dayOfMonth, monthOf } from "../../utils/calendar";
import { formatDate, formatNumber } from "../../utils/format";
import { MonthGrid } from "./MonthGrid";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** Picks a YYYY-MM-DD day from `firstDay` to `lastDay`. */
export function DayPicker({ firstDay, lastDay, onChange, value }) {
  const styles = useStyles(buildStyles);
  const [month, setMonth] = useState(monthOf(value));
  return (
    <MonthGrid
      firstDay={firstDay}
      lastDay={lastDay}
      month={month}
      onMonthChange={setMonth}
      renderDay={(day) => (
        <Touchable
          aria-checked={day === value}
          aria-label={formatDate(day, "weekdayDay")}
          disabled={day < firstDay || day > lastDay}
          onPress={() => onChange(day)}
          role="radio"
          style={[styles.day, day === value && styles.selected]}
        >
          <Text tone={day === value ? "onAccent" : "text"} variant="bodyStrong">
            {formatNumber(dayOfMonth(day))}
          </Text>
        </Touchable>
      )}
    />
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    day: {
      alignItems: "center",
      borderRadius: radius.control,
      justifyContent: "center",
      minHeight: TOUCH_TARGET,
    },
    selected: { backgroundColor: colors.sage },
  });
}

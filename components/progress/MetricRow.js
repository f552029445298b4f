import { StyleSheet, View } from "react-native";
import { Inline, Text } from "../ui";

/** `metrics` are `{label, value}` pairs. They wrap onto further rows at large text sizes. */
export function MetricRow({ metrics }) {
  return (
    <Inline style={styles.row}>
      {metrics.map(({ label, value }) => (
        <View
          accessible
          aria-label={`${value} ${label}`}
          key={label}
          role="group"
          style={styles.metric}
        >
          <Text centered variant="figure">
            {value}
          </Text>
          <Text centered tone="faint" variant="label">
            {label}
          </Text>
        </View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  metric: { flexGrow: 1, minWidth: "28%" },
  row: { alignItems: "flex-start" },
});

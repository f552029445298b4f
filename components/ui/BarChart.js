import { StyleSheet, View } from "react-native";
import { Rect, Svg } from "react-native-svg";
import { useColors } from "../../context/ThemeContext";
import { space } from "../../src/design";
import { Inline } from "./Inline";
import { Text } from "./Text";

const BAR = { height: 8, rx: 4 };

/** Level bars of `{fill, label, value}`, read out as the one `spoken` sentence. */
export function BarChart({ bars, spoken }) {
  const colors = useColors();
  return (
    <View accessible aria-label={spoken} role="img" style={styles.chart}>
      {bars.map(({ fill, label, value }) => (
        <View key={label} style={styles.bar}>
          <Inline spread>
            <Text variant="labelStrong">{label}</Text>
            <Text tone="secondary" variant="label">
              {value}
            </Text>
          </Inline>
          <Svg height={BAR.height} width="100%">
            <Rect {...BAR} fill={colors.track} width="100%" />
            <Rect {...BAR} fill={colors.sage} width={`${100 * fill}%`} />
          </Svg>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { gap: space.sm }, chart: { gap: space.base } });

import { StyleSheet, View } from "react-native";
import { useStyles } from "../../context/ThemeContext";
import { radius, space, TOUCH_TARGET } from "../../src/design";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** Switches between views of one page. `options` are `{label, value}`. */
export function Segmented({ onChange, options, value }) {
  const styles = useStyles(buildStyles);
  return (
    <View role="tablist" style={styles.bar}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            aria-selected={selected}
            key={option.value}
            onPress={() => onChange(option.value)}
            role="tab"
            style={[styles.segment, selected && styles.selected]}
          >
            <Text centered tone={selected ? "onAccent" : "secondary"} variant="labelStrong">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    bar: {
      backgroundColor: colors.card,
      borderRadius: radius.card,
      flexDirection: "row",
      flexWrap: "wrap",
      padding: space.xs,
    },
    segment: {
      borderRadius: radius.control,
      flexGrow: 1,
      justifyContent: "center",
      minHeight: TOUCH_TARGET,
      minWidth: 80,
      paddingHorizontal: space.sm,
    },
    selected: { backgroundColor: colors.accent },
  });
}

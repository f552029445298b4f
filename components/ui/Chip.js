import Check from "lucide-react-native/icons/check";
import { StyleSheet } from "react-native";
import { useStyles } from "../../context/ThemeContext";
import { radius, space, TOUCH_TARGET } from "../../src/design";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A small radio button, unless `role` overrides it. */
export function Chip({ label, selected, ...props }) {
  const styles = useStyles(buildStyles);
  return (
    <Touchable
      aria-checked={selected}
      role="radio"
      style={[styles.chip, selected && styles.selected]}
      {...props}
    >
      {selected ? <Icon glyph={Check} size={16} tone="sage" /> : null}
      <Text style={styles.label} variant="labelStrong">
        {label}
      </Text>
    </Touchable>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    chip: {
      alignItems: "center",
      borderColor: colors.outline,
      borderRadius: radius.sheet,
      borderWidth: 1,
      flexDirection: "row",
      gap: space.xs,
      maxWidth: "100%",
      minHeight: TOUCH_TARGET,
      paddingHorizontal: 14,
    },
    label: { flexShrink: 1 },
    selected: { backgroundColor: colors.sageSoft, borderColor: colors.sage },
  });
}

import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";
import { useStyles } from "../../context/ThemeContext";
import { space } from "../../src/design";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** One full-width choice: a radio, or a checkbox when `multiple`. */
export function Option({ detail, label, multiple, selected, trailing, ...props }) {
  const styles = useStyles(buildStyles);
  return (
    <Card
      aria-checked={selected}
      role={multiple ? "checkbox" : "radio"}
      soft={selected}
      style={[styles.option, selected && styles.selected]}
      {...props}
    >
      <View style={styles.body}>
        <View style={styles.words}>
          <Text variant="cardTitle">{label}</Text>
          {detail ? (
            <Text tone="faint" variant="label">
              {detail}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {selected ? <Icon glyph={Check} tone="sage" /> : null}
    </Card>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    body: { alignItems: "center", flex: 1, flexDirection: "row", flexWrap: "wrap", gap: space.xs },
    option: {
      alignItems: "center",
      borderColor: colors.card,
      borderWidth: 1,
      flexDirection: "row",
      minHeight: 58,
      paddingVertical: space.md,
    },
    selected: { borderColor: colors.sage },
    words: { flexGrow: 1, flexShrink: 1 },
  });
}

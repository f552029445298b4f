import Check from "lucide-react-native/icons/check";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { StyleSheet, View } from "react-native";
import { useStyles } from "../../context/ThemeContext";
import { space } from "../../src/design";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Text } from "./Text";

const GLYPHS = {
  checkbox: { checked: CircleCheck, unchecked: Circle },
  radio: { checked: Check, unchecked: null },
};

/** One full-width choice: a radio, or a checkbox when `multiple`. */
export function Option({ detail, label, multiple, selected, ...props }) {
  const styles = useStyles(buildStyles);
  const role = multiple ? "checkbox" : "radio";
  const glyph = GLYPHS[role][selected ? "checked" : "unchecked"];
  return (
    <Card
      aria-checked={selected}
      role={role}
      soft={selected}
      style={[styles.option, selected && styles.selected]}
      {...props}
    >
      <View style={styles.labels}>
        <Text variant="cardTitle">{label}</Text>
        {detail ? (
          <Text tone="faint" variant="label">
            {detail}
          </Text>
        ) : null}
      </View>
      {glyph ? <Icon glyph={glyph} tone={selected ? "sage" : "outline"} /> : null}
    </Card>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    labels: { flex: 1 },
    option: {
      alignItems: "center",
      borderColor: colors.card,
      borderWidth: 1,
      flexDirection: "row",
      minHeight: 58,
      paddingVertical: space.md,
    },
    selected: { borderColor: colors.sage },
  });
}

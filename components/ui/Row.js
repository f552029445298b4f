import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { space } from "../../src/design";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A line of a RowGroup. With `onPress` it ends in a chevron, unless `trailing` is given or null. */
export function Row({ detail, label, tone, trailing, value, ...props }) {
  const Box = props.onPress ? Touchable : View;
  const chevron = props.onPress ? <Icon glyph={ChevronRight} size={18} tone="faint" /> : null;
  return (
    <Box style={styles.row} {...props}>
      <View style={styles.body}>
        <View style={styles.words}>
          <Text tone={tone} variant="bodyStrong">
            {label}
          </Text>
          {detail ? (
            <Text tone="faint" variant="label">
              {detail}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text style={styles.value} tone="faint" variant="label">
            {value}
          </Text>
        ) : null}
      </View>
      {trailing === undefined ? chevron : trailing}
    </Box>
  );
}

const styles = StyleSheet.create({
  body: {
    alignItems: "center",
    columnGap: space.md,
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
  },
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  value: { flexShrink: 1 },
  words: { flexGrow: 1, flexShrink: 1 },
});

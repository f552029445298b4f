import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

/** An icon, a title and a line of detail. With `onPress` it ends in a chevron, or in `trailing`. */
export function IconCard({ detail, icon, title, trailing, ...props }) {
  const chevron = props.onPress ? <Icon glyph={ChevronRight} size={18} tone="faint" /> : null;
  return (
    <Card style={styles.card} {...props}>
      <IconTile icon={icon} />
      <View style={styles.words}>
        <Text variant="cardTitle">{title}</Text>
        {detail ? (
          <Text tone="faint" variant="label">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing ?? chevron}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", flexDirection: "row", paddingVertical: 14 },
  words: { flex: 1 },
});

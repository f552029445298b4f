import Info from "lucide-react-native/icons/info";
import { StyleSheet, View } from "react-native";
import { space } from "../../src/design";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** A calm aside: an icon, an optional title and a few sentences. Children are its buttons. */
export function Notice({ body, children, icon = Info, title, tone = "sage" }) {
  return (
    <Card soft={tone === "sage"}>
      <View style={styles.row}>
        <Icon glyph={icon} tone={tone} />
        <View style={styles.words}>
          {title ? <Text variant="bodyStrong">{title}</Text> : null}
          <Text tone="secondary" variant="label">
            {body}
          </Text>
        </View>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  row: { flexDirection: "row", gap: space.md },
  words: { flex: 1, gap: 2 },
});

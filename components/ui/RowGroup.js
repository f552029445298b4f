import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../src/design";
import { Card } from "./Card";
import { Divider } from "./Divider";
import { Text } from "./Text";

/** Rows in one card with hairlines between them, under a small title and over an optional note. */
export function RowGroup({ children, note, title }) {
  return (
    <View style={styles.group}>
      {title ? (
        <Text heading={2} style={styles.title} tone="faint" variant="eyebrow">
          {title}
        </Text>
      ) : null}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 ? <Divider /> : null}
            {row}
          </Fragment>
        ))}
      </Card>
      {note ? (
        <Text tone="faint" variant="label">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  group: { gap: space.sm },
  title: { marginTop: space.sm },
});

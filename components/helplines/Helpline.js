import { StyleSheet, View } from "react-native";
import { Button, Inline, Text } from "../ui";

/** One line, with its digits written out for dialling from another phone. */
export function Helpline({ display, name, note, ...button }) {
  return (
    <View>
      <Text variant="bodyStrong">{name}</Text>
      <Inline spread>
        <Text selectable style={styles.number} variant="figure">
          {display}
        </Text>
        <Button compact variant="soft" {...button} />
      </Inline>
      {note ? (
        <Text tone="faint" variant="label">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ number: { flexShrink: 1 } });

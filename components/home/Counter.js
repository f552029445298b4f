import { memo } from "react";
import { StyleSheet } from "react-native";
import { space, TOUCH_TARGET } from "../../src/design";
import { Text, Touchable } from "../ui";
import { t } from "../../locales";

export const Counter = memo(function Counter({ name, onExplain, value }) {
  return (
    <Touchable onPress={() => onExplain(name)} style={styles.counter}>
      <Text centered variant="figure">
        {value}
      </Text>
      <Text centered tone="faint" variant="label">
        {t(`home.counters.${name}`)}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  counter: { flexGrow: 1, minHeight: TOUCH_TARGET, minWidth: "28%", paddingVertical: space.xs },
});

import { StyleSheet } from "react-native";
import { space } from "../../src/design";
import { Option, OptionGroup, Text } from "../ui";

export function Question({ chosen, hint, onAnswer, options, title }) {
  return (
    <>
      <Text heading={1} style={styles.title} variant="title">
        {title}
      </Text>
      <Text style={styles.hint} tone="secondary">
        {hint}
      </Text>
      <OptionGroup label={title}>
        {options.map(({ id, label }) => (
          <Option key={id} label={label} onPress={() => onAnswer(id)} selected={id === chosen} />
        ))}
      </OptionGroup>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: space.md },
  title: { marginTop: space.md },
});

import { splitLesson } from "@leeward/rules/lessons";
import { StyleSheet } from "react-native";
import { space } from "../../src/design";
import { Prose } from "../prose";
import { Card, Text } from "../ui";

export function LessonText({ body }) {
  const { ending, reading } = splitLesson(body);
  return (
    <>
      <Prose>{reading}</Prose>
      <Card soft style={styles.ending}>
        <Text heading={2} tone="sage" variant="eyebrow">
          {ending.title}
        </Text>
        <Prose>{ending.task}</Prose>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  ending: { gap: 0, marginBottom: space.sm, padding: space.lg, paddingBottom: space.md },
});

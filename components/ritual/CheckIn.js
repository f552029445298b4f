import { StyleSheet } from "react-native";
import { t } from "../../locales";
import { Button, Card, ErrorText, Inline, Text } from "../ui";
import { DoneMark } from "./DoneMark";
import { Scale } from "./Scale";

export function CheckIn({ changed, onChoose, save, saved, scores, tried }) {
  return (
    <Card>
      {["mood", "craving"].map((name) => (
        <Scale
          key={name}
          missing={tried && !scores[name]}
          name={name}
          onChoose={onChoose}
          score={scores[name]}
        />
      ))}
      <ErrorText>{save.error}</ErrorText>
      {saved && !changed ? (
        <Inline centered style={styles.done}>
          <DoneMark />
          <Text centered style={styles.doneLabel} tone="sage" variant="bodyStrong">
            {t("ritual.checkIn.done")}
          </Text>
        </Inline>
      ) : (
        <Button
          busy={save.busy}
          label={t(saved ? "ritual.checkIn.update" : "ritual.checkIn.save")}
          onPress={save.run}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The height of the button that it replaces, which prevents a layout shift.
  done: { flexWrap: "nowrap", minHeight: 54 },
  doneLabel: { flexShrink: 1 },
});

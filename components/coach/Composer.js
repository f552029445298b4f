import { TEXT_LIMITS } from "@leeward/rules/limits";
import { countCharacters, findTextFault } from "@leeward/rules/text";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { t } from "../../locales";
import { radius, space } from "../../src/design";
import { ErrorText, Field, IconButton, Text } from "../ui";

const LIMIT = TEXT_LIMITS.coachMessage;
const LENGTH_SHOWN_FROM = 0.9 * LIMIT;
const REMAINING_SHOWN_FROM = 10;
const CONTROL_HEIGHT = 52;

/** It stays open offline and over the cap, because crisis wording must still raise the card. */
export function Composer({ draftStore, error, onChange, onSend, remaining }) {
  const draft = useStore(draftStore);
  const count = countCharacters(draft);
  const textFault = findTextFault(draft, LIMIT);
  const tooLong = textFault === "tooLong";

  return (
    <>
      {remaining > 0 && remaining <= REMAINING_SHOWN_FROM ? (
        <Text centered tone="faint" variant="label">
          {t("coach.remaining", { count: remaining })}
        </Text>
      ) : null}
      <ErrorText>{tooLong ? t("common.field.tooLong", { limit: LIMIT }) : error}</ErrorText>
      <View style={styles.row}>
        <View style={styles.field}>
          <Field
            aria-invalid={tooLong}
            hideLabel
            label={t("coach.composer")}
            multiline
            onChangeText={onChange}
            placeholder={t("coach.composer")}
            style={styles.input}
            value={draft}
          />
        </View>
        <IconButton
          disabled={Boolean(textFault)}
          icon={ArrowUp}
          label={t("coach.send")}
          onPress={onSend}
          style={styles.send}
          variant="primary"
        />
      </View>
      {count >= LENGTH_SHOWN_FROM ? (
        <Text tone={tooLong ? "danger" : "faint"} variant="label">
          {t("common.field.count", { count, limit: LIMIT })}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  // A phone's field grows with its text by itself; `fieldSizing` has a browser's do the same.
  input: { fieldSizing: "content", maxHeight: 132, minHeight: CONTROL_HEIGHT, paddingVertical: 15 },
  row: { alignItems: "flex-end", flexDirection: "row", gap: space.md },
  send: { borderRadius: radius.card, height: CONTROL_HEIGHT, width: CONTROL_HEIGHT },
});

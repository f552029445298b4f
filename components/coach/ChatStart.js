import { StyleSheet, View } from "react-native";
import { t } from "../../locales";
import { space } from "../../src/design";
import { Button, Text } from "../ui";
import { CoachFacts } from "./CoachFacts";

const OPENERS = ["urge", "plan", "withdrawal", "slip"];
const CRISIS_OPENERS = ["urge", "justOne", "stress"];

/** An empty chat: what the coach is, and first lines to tap while `onOpener` is given. */
export function ChatStart({ inCrisis, notice, onOpener }) {
  return (
    <>
      {notice}
      <CoachFacts />
      {onOpener ? (
        <View style={styles.openers}>
          <Text heading={2} tone="faint" variant="eyebrow">
            {t("coach.openersTitle")}
          </Text>
          {(inCrisis ? CRISIS_OPENERS : OPENERS)
            .map((name) => t(`coach.openers.${name}`))
            .map((text) => (
              <Button
                compact
                key={text}
                label={text}
                onPress={() => onOpener(text)}
                variant="soft"
              />
            ))}
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  openers: {
    alignItems: "flex-end",
    flexGrow: 1,
    gap: space.sm,
    justifyContent: "flex-end",
    paddingTop: space.sm,
  },
});

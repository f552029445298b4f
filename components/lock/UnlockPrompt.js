import LockOpen from "lucide-react-native/icons/lock-open";
import Phone from "lucide-react-native/icons/phone";
import Wind from "lucide-react-native/icons/wind";
import { StyleSheet, View } from "react-native";
import { t } from "../../locales";
import { space } from "../../src/design";
import { ActionButton, Button, Mark, Screen, Text } from "../ui";

export function UnlockPrompt({ onViewChange, unlock }) {
  return (
    <Screen
      footer={
        <>
          <ActionButton action={unlock} icon={LockOpen} label={t("lock.unlock")} />
          <Button
            icon={Wind}
            label={t("lock.breathe")}
            onPress={() => onViewChange("breathing")}
            variant="sage"
          />
          <Button
            icon={Phone}
            label={t("common.helplines")}
            onPress={() => onViewChange("helplines")}
            variant="quiet"
          />
        </>
      }
    >
      <View style={styles.middle}>
        <Mark size={72} />
        <Text centered heading={1} variant="title">
          {t("lock.title")}
        </Text>
        <Text centered tone="secondary">
          {t("lock.subtitle")}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: "center", flexGrow: 1, gap: space.md, justifyContent: "center" },
});

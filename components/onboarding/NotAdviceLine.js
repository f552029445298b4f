import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { t } from "../../locales";
import { space } from "../../src/design";
import { Inline, Text, TextLink } from "../ui";

export function NotAdviceLine() {
  return (
    <Inline centered style={styles.line}>
      <Text tone="faint" variant="label">
        {t("onboarding.notAdvice")}
      </Text>
      <TextLink label={t("common.helplines")} onPress={() => router.navigate("/helplines")} />
    </Inline>
  );
}

const styles = StyleSheet.create({ line: { gap: 0, marginVertical: -space.sm } });

import { router } from "expo-router";
import { t } from "../../locales";
import { Inline, TextLink } from "../ui";

export function PaywallLinks({ onRestore }) {
  return (
    <Inline centered>
      {onRestore ? <TextLink label={t("paywall.restore")} onPress={onRestore} /> : null}
      <TextLink label={t("paywall.terms")} onPress={() => router.navigate("/terms")} />
      <TextLink label={t("paywall.privacy")} onPress={() => router.navigate("/privacy")} />
    </Inline>
  );
}

import Constants from "expo-constants";
import { t } from "../../locales";
import { RowGroup } from "../ui";
import { LinkRow } from "./LinkRow";

export function AboutRows() {
  return (
    <RowGroup
      note={t("settings.version", { version: Constants.expoConfig.version })}
      title={t("settings.groups.about")}
    >
      <LinkRow label={t("legal.medical.title")} href="/medical-notice" />
      <LinkRow label={t("legal.privacy.title")} href="/privacy" />
      <LinkRow label={t("legal.terms.title")} href="/terms" />
    </RowGroup>
  );
}

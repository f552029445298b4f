import { t } from "../../locales";
import { RowGroup } from "../ui";
import { LinkRow } from "./LinkRow";

export function CommunityRows({ displayName, staff }) {
  return (
    <RowGroup title={t("settings.groups.community")}>
      <LinkRow
        label={t("settings.name.title")}
        href="/settings/name"
        value={displayName ?? t("settings.name.unset")}
      />
      <LinkRow label={t("community.blocks.title")} href="/settings/blocked" />
      {staff ? <LinkRow label={t("settings.moderation")} href="/moderation" /> : null}
    </RowGroup>
  );
}

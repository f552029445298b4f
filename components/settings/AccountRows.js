import { t } from "../../locales";
import { Row, RowGroup } from "../ui";
import { LinkRow } from "./LinkRow";

export function AccountRows({ account, entitlement, openDialog }) {
  return (
    <RowGroup
      note={account && t("settings.signedInAs", { email: account.email })}
      title={t("settings.groups.account")}
    >
      <Row
        label={t("settings.subscription.title")}
        onPress={() => openDialog("subscription")}
        value={describeSubscription(entitlement)}
      />
      <LinkRow label={t("settings.passkeys.title")} href="/settings/passkeys" />
      <LinkRow label={t("settings.data.title")} href="/settings/data" />
      <Row
        label={t("settings.signOut.label")}
        onPress={() => openDialog("signOut")}
        trailing={null}
      />
      <Row
        label={t("settings.deletion.label")}
        onPress={() => openDialog("deletion")}
        tone="danger"
        trailing={null}
      />
    </RowGroup>
  );
}

function describeSubscription({ plan, status }) {
  if (!plan) return t("settings.subscription.none");
  return t(status === "expired" ? "settings.subscription.ended" : `paywall.plans.${plan}.name`);
}

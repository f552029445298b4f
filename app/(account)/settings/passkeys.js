import Plus from "lucide-react-native/icons/plus";
import { PasskeyList } from "../../../components/settings";
import {
  ActionButton,
  ConfirmSheet,
  FaultState,
  Loading,
  Notice,
  PageHeader,
  Screen,
} from "../../../components/ui";
import { usePasskeys } from "../../../hooks/usePasskeys";
import { t } from "../../../locales";

export default function PasskeysScreen() {
  const { addPasskey, confirmRemoval, items, loadError, reloadList, removalDialog } = usePasskeys();
  return (
    <Screen
      footer={
        addPasskey && items ? (
          <ActionButton action={addPasskey} icon={Plus} label={t("settings.passkeys.add")} />
        ) : null
      }
    >
      <PageHeader
        back
        subtitle={t("settings.passkeys.subtitle")}
        title={t("settings.passkeys.title")}
      />
      {addPasskey ? null : <Notice body={t("settings.passkeys.unsupported")} />}
      {loadError ? <FaultState fault={loadError} onRetry={reloadList} /> : null}
      {items ? <PasskeyList items={items} onRemove={confirmRemoval} /> : null}
      {loadError || items ? null : <Loading />}
      {removalDialog ? (
        <ConfirmSheet
          body={t("settings.passkeys.removeBody")}
          danger
          label={t("settings.passkeys.remove")}
          title={t("settings.passkeys.removeTitle")}
          {...removalDialog}
        />
      ) : null}
    </Screen>
  );
}

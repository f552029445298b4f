import Plus from "lucide-react-native/icons/plus";
import { ConfirmSheet, PasskeyList } from "../../../components/settings";
import {
  Button,
  ErrorText,
  FaultState,
  Loading,
  Notice,
  PageHeader,
  Screen,
} from "../../../components/ui";
import { usePasskeys } from "../../../hooks/usePasskeys";
import { t } from "../../../locales";

export default function PasskeysScreen() {
  const { add, askToRemove, fault, items, removal, retry } = usePasskeys();
  return (
    <Screen
      footer={
        add && items ? (
          <>
            <ErrorText>{add.error}</ErrorText>
            <Button
              busy={add.busy}
              icon={Plus}
              label={t("settings.passkeys.add")}
              onPress={add.run}
            />
          </>
        ) : null
      }
    >
      <PageHeader
        back
        subtitle={t("settings.passkeys.subtitle")}
        title={t("settings.passkeys.title")}
      />
      {add ? null : <Notice body={t("settings.passkeys.unsupported")} />}
      {fault ? <FaultState fault={fault} onRetry={retry} /> : null}
      {items ? <PasskeyList items={items} onRemove={askToRemove} /> : null}
      {fault || items ? null : <Loading />}
      {removal ? (
        <ConfirmSheet
          body={t("settings.passkeys.removeBody")}
          danger
          label={t("settings.passkeys.remove")}
          title={t("settings.passkeys.removeTitle")}
          {...removal}
        />
      ) : null}
    </Screen>
  );
}

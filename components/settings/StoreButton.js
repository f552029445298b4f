import ExternalLink from "lucide-react-native/icons/external-link";
import { t } from "../../locales";
import { Button, ErrorText } from "../ui";

export function StoreButton({ openStore, variant }) {
  return (
    <>
      <ErrorText>{openStore.error}</ErrorText>
      <Button
        icon={ExternalLink}
        label={t("settings.subscription.open")}
        onPress={openStore.run}
        role="link"
        variant={variant}
      />
    </>
  );
}

import ExternalLink from "lucide-react-native/icons/external-link";
import { t } from "../../locales";
import { ActionButton } from "../ui";

export function StoreButton({ openStore, variant }) {
  return (
    <ActionButton
      action={openStore}
      icon={ExternalLink}
      label={t("settings.subscription.open")}

      role="link"
      variant={variant}
    />
  );
}

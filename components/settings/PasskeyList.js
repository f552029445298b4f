import KeyRound from "lucide-react-native/icons/key-round";
import Trash from "lucide-react-native/icons/trash";
import { t } from "../../locales";
import { formatDate } from "../../utils/format";
import { IconButton, IconCard, StateMessage } from "../ui";

export function PasskeyList({ items, onRemove }) {
  if (items.length === 0) {
    return (
      <StateMessage
        body={t("settings.passkeys.emptyBody")}
        icon={KeyRound}
        title={t("settings.passkeys.emptyTitle")}
      />
    );
  }
  return items.map(({ createdAt, id, lastUsedAt }) => {
    const date = formatDate(createdAt, "date");
    return (
      <IconCard
        detail={
          lastUsedAt
            ? t("settings.passkeys.used", { date: formatDate(lastUsedAt, "date") })
            : t("settings.passkeys.unused")
        }
        icon={KeyRound}
        key={id}
        title={t("settings.passkeys.added", { date })}
        trailing={
          <IconButton
            icon={Trash}
            label={t("settings.passkeys.removeOne", { date })}
            onPress={() => onRemove(id)}
            variant="plain"
          />
        }
      />
    );
  });
}

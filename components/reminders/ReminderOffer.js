import Bell from "lucide-react-native/icons/bell";
import { t } from "../../locales";
import { Button, ErrorText, Notice } from "../ui";

export function ReminderOffer({ accept, decline }) {
  const words = t("reminders.permission");
  return (
    <>
      <Notice body={words.askBody} icon={Bell} title={words.askTitle}>
        <Button
          busy={accept.busy}
          compact
          label={words.allow}
          onPress={accept.run}
          variant="sage"
        />
        <Button compact label={words.notNow} onPress={decline.run} variant="quiet" />
      </Notice>
      <ErrorText>{accept.error ?? decline.error}</ErrorText>
    </>
  );
}

import { router } from "expo-router";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import { t } from "../../locales";
import { Button, Notice } from "../ui";

/** Following one link does not dismiss the notice, so that the other stays available. */
export function RepeatedSlipsNotice({ onDismiss }) {
  const labels = t("journey.notices.repeatedSlips");
  return (
    <Notice body={labels.body} icon={HeartHandshake} title={labels.title}>
      <Button
        compact
        label={labels.newDate}
        onPress={() => router.navigate("/settings/quit-date")}
        variant="outline"
      />
      <Button
        compact
        label={labels.quitLine}
        onPress={() => router.navigate("/helplines?need=quit")}
        variant="outline"
      />
      <Button compact label={labels.dismiss} onPress={onDismiss} variant="quiet" />
    </Notice>
  );
}

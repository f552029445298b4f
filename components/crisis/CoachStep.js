import { router } from "expo-router";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { t } from "../../locales";
import { Button, Text } from "../ui";
import { CenteredContent } from "./CenteredContent";
import { CrisisLayout } from "./CrisisLayout";
import { IconRing } from "./IconRing";

export function CoachStep({ layout }) {
  return (
    <CrisisLayout {...layout}>
      <CenteredContent>
        <IconRing icon={MessageCircle} />
        <Text centered heading={1} variant="title">
          {t("crisis.coach.title")}
        </Text>
        <Text centered tone="secondary">
          {t("crisis.coach.body")}
        </Text>
        <Button
          label={t("crisis.coach.open")}
          onPress={() => router.navigate("/crisis-coach")}
          variant="sage"
        />
        <Text centered tone="faint" variant="label">
          {t("crisis.coach.note")}
        </Text>
      </CenteredContent>
    </CrisisLayout>
  );
}

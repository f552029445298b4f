import { router } from "expo-router";
import Settings from "lucide-react-native/icons/settings";
import { t } from "../../locales";
import { HelplineButton } from "../helplines";
import { IconButton, Inline, Mark } from "../ui";

/** The way to the helplines and Settings for someone who is signed in but has no tabs yet. */
export function Doorways() {
  return (
    <Inline spread>
      <Mark size={40} />
      <Inline>
        <HelplineButton />
        <IconButton
          icon={Settings}
          label={t("common.settings")}
          onPress={() => router.navigate("/account")}
        />
      </Inline>
    </Inline>
  );
}

import { Redirect } from "expo-router";
import { SettingsPage } from "../../../components/settings";
import { STAGE_HOMES } from "../../../constants/stages";
import { useSettings } from "../../../hooks/useSettings";
import { useStageHome } from "../../../hooks/useStageHome";

// Settings for a user without tabs. It shares the tab's path, so a member is redirected there.
export default function SettingsWithoutTabs() {
  const settings = useSettings();
  const hasTabs = useStageHome() === STAGE_HOMES.member;
  return hasTabs ? <Redirect href="/(tabs)/settings" /> : <SettingsPage settings={settings} />;
}

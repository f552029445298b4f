import { SettingsPage } from "../../components/settings";
import { useSettings } from "../../hooks/useSettings";

/** Settings for a user who has no tabs yet: unpaid, or still setting up. */
export default function AccountScreen() {
  return <SettingsPage settings={useSettings()} />;
}

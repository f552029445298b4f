import { SettingsPage } from "../../components/settings";
import { useSettings } from "../../hooks/useSettings";

export default function SettingsTab() {
  return <SettingsPage settings={useSettings()} tabbed />;
}

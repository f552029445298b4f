export { EditPage } from "./EditPage";
export { LinkRow } from "./LinkRow";
export { PasskeyList } from "./PasskeyList";
export { QuitChangeSheet } from "./QuitChangeSheet";
export { SettingsPage } from "./SettingsPage";

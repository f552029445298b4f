export { Chat } from "./Chat";
export { ClearChatDialog } from "./ClearChatDialog";

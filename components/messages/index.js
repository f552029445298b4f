export { MessageItem } from "./MessageItem";
export { MessagePlayer } from "./MessagePlayer";
export { MessageSheet } from "./MessageSheet";
export { PreviewPage } from "./PreviewPage";
export { RecordingPage } from "./RecordingPage";
export { SetupPage } from "./SetupPage";

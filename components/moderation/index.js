export { ModerationDialog } from "./ModerationDialog";
export { QueueCard } from "./QueueCard";
export { QueueTabs } from "./QueueTabs";

export { Question } from "./Question";
export { Score } from "./Score";
export { TestProgress } from "./TestProgress";
export { TriggerChart } from "./TriggerChart";

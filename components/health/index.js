export { MilestoneExplanation } from "./MilestoneExplanation";
export { MilestoneTimeline } from "./MilestoneTimeline";

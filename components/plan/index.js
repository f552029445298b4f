export { GoalPriceField } from "./GoalPriceField";
export { PlanEditor } from "./PlanEditor";
export { PlanView } from "./PlanView";
export { ReadyChecklist } from "./ReadyChecklist";
export { ReasonsForm } from "./ReasonsForm";
export { SavingsGoalForm } from "./SavingsGoalForm";

export { Benefits } from "./Benefits";
export { PaywallLinks } from "./PaywallLinks";
export { PlanChoice } from "./PlanChoice";
export { SubscribeButton } from "./SubscribeButton";

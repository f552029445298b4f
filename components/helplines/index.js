export { HelplineButton } from "./HelplineButton";
export { HelplineCard } from "./HelplineCard";

export { CrisisWordingHelplines } from "./CrisisWordingHelplines";
export { HelplineButton } from "./HelplineButton";
export { HelplineCard } from "./HelplineCard";

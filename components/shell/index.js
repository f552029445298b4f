export { Breakdown } from "./Breakdown";
export { GuardedStack } from "./GuardedStack";
export { PageStack } from "./PageStack";
export { Safeguard } from "./Safeguard";
export { TabBar } from "./TabBar";
export { ThemedStatusBar } from "./ThemedStatusBar";

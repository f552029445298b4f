export { LockOverlay } from "./LockOverlay";
export { LockScreen } from "./LockScreen";

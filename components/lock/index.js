export { Cover } from "./Cover";
export { LockScreen } from "./LockScreen";

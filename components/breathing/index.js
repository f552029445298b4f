export { Breathing } from "./Breathing";
export { useFrameSeconds } from "./useFrameSeconds";

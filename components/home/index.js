export { Counters } from "./Counters";
export { CrisisButton } from "./CrisisButton";
export { Greeting } from "./Greeting";
export { Ring } from "./Ring";
export { SetAsideNotice } from "./SetAsideNotice";
export { TodayCards } from "./TodayCards";

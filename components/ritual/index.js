export { CheckIn } from "./CheckIn";
export { Commitment } from "./Commitment";
export { HardDayNotice } from "./HardDayNotice";
export { LessonLinks } from "./LessonLinks";
export { WeekDots } from "./WeekDots";

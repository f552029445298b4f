export { LessonText } from "./LessonText";
export { Library } from "./Library";
export { MissingLesson } from "./MissingLesson";

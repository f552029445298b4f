export { DistractionStep } from "./DistractionStep";
export { ShareExercise } from "./ShareExercise";
export { SteppedExercise } from "./SteppedExercise";
export { TimedExercise } from "./TimedExercise";

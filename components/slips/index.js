export { DeleteSlipSheet } from "./DeleteSlipSheet";
export { NoteField } from "./NoteField";
export { NoteScreen } from "./NoteScreen";
export { SlipConfirmation } from "./SlipConfirmation";
export { SlipList } from "./SlipList";
export { SlipTimePicker } from "./SlipTimePicker";

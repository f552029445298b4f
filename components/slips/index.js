export { DeleteSlipSheet } from "./DeleteSlipSheet";
export { DiscardNoteSheet } from "./DiscardNoteSheet";
export { NoteField } from "./NoteField";
export { NoteHelplines } from "./NoteHelplines";
export { SlipConfirmation } from "./SlipConfirmation";
export { SlipList } from "./SlipList";
export { SlipTimePicker } from "./SlipTimePicker";

export { PermissionNotice } from "./PermissionNotice";
export { ReminderOffer } from "./ReminderOffer";
export { ReminderSwitches } from "./ReminderSwitches";
export { TimeSheet } from "./TimeSheet";

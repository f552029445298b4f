/** A sail over one calm wave, as strokes in a 72 by 72 box. */
export const MARK_PATH =
  "M27 7C45 14 56 30 55 48H27C32 34 32 21 27 7Z M10 62C16 57 21 57 27 62S39 67 45 62S56 57 62 62";

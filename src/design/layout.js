import { space } from "./spacing";

export const TOUCH_TARGET = 44;

/** The page margin, and one centred column on a tablet. */
export const column = {
  alignSelf: "center",
  maxWidth: 600,
  paddingHorizontal: space.lg,
  width: "100%",
};

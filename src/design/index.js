export { palettes } from "./colors";
export { column, TOUCH_TARGET } from "./layout";
export { motion } from "./motion";
export { radius } from "./radius";
export { space } from "./spacing";
export { fonts, typography } from "./typography";

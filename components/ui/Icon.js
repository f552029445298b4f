import { memo } from "react";
import { useColors } from "../../context/ThemeContext";

/** Draws a lucide icon in a theme colour. Icons are decoration: their control carries the label. */
export const Icon = memo(function Icon({ glyph: Glyph, size = 20, tone = "text", ...props }) {
  const colors = useColors();
  return <Glyph aria-hidden color={colors[tone]} size={size} style={NO_SHRINK} {...props} />;
});

const NO_SHRINK = { flexShrink: 0 };

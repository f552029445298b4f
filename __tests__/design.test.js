import { palettes } from "../src/design";

const GROUNDS = ["page", "glow", "card", "inset", "sageSoft"];
const INKS = ["text", "secondary", "faint", "sage", "warning", "danger"];

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function pairsBelow(ratio, colors, inks, grounds) {
  return inks
    .flatMap((ink) => grounds.map((ground) => [ink, ground]))
    .filter((pair) => {
      const levels = pair.map((name) => luminance(colors[name]) + 0.05);
      return Math.max(...levels) / Math.min(...levels) < ratio;
    });
}

test.each(Object.entries(palettes))("%s text clears 4.5:1 and outlines 3:1", (_, colors) => {
  expect(pairsBelow(4.5, colors, INKS, GROUNDS)).toEqual([]);
  expect(pairsBelow(4.5, colors, ["onAccent"], ["accent", "sage"])).toEqual([]);
  expect(pairsBelow(3, colors, ["outline"], GROUNDS)).toEqual([]);
});

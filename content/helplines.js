import linesByCountry from "./helplineNumbers.json";

export const HELPLINE_COUNTRIES = Object.keys(linesByCountry);
export const ELSEWHERE = "elsewhere";
export const DIRECTORY = { display: "findahelpline.com", url: "https://findahelpline.com/" };

const KIND_ORDERS = {
  medical: ["emergency", "crisis", "quit"],
  quit: ["quit", "crisis", "emergency"],
  self_harm: ["crisis", "emergency", "quit"],
};

/** A country's lines by kind, led by the kind that fits the need. A kind may have no lines. */
export function helplinesFor(country, need) {
  const lines = linesByCountry[country] ?? [];
  const kinds = Object.hasOwn(KIND_ORDERS, need) ? KIND_ORDERS[need] : KIND_ORDERS.quit;
  return kinds.map((kind) => ({ kind, lines: lines.filter((line) => line.kind === kind) }));
}

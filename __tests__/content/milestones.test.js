import { MILESTONES } from "@leeward/rules/milestones";
import { getMilestoneExplanation } from "../../content/milestones";
import { milestoneWords } from "../../utils/milestoneWords";

const SMOKE_ONLY_TERMS = /\b(monoxide|oxygen|tar|mucus|cilia|cigarettes?|lungs?|airways)\b|%/gi;

function getAllText(products) {
  return MILESTONES.map(
    ({ id }) =>
      `${milestoneWords(id, products).title} ${getMilestoneExplanation(id, products).body}`,
  ).join("");
}

test.each(["cigarette", "vape"])("every milestone for %s names a source", (product) => {
  const unsourced = MILESTONES.filter(
    ({ id }) => getMilestoneExplanation(id, [product]).sources.length === 0,
  );
  expect(unsourced).toEqual([]);
});

test.each([[["vape"]], [["heated"]], [["heated", "vape"]]])(
  "the milestones for %j make no claim that holds only for smoke",
  (products) => {
    expect(getAllText(products).match(SMOKE_ONLY_TERMS)).toBeNull();
  },
);

test.each([[["hookah"]], [["cigarette", "vape"]]])("%j gets the texts about smoke", (products) => {
  expect(getAllText(products)).toContain("carbon monoxide");
});

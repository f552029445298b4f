import { inhalesSmoke } from "@leeward/rules/choices";
import { noSmoke } from "./noSmoke";
import { smoke } from "./smoke";

/** Returns the Markdown `body` and the `sources` of milestone `id`, in the variant for `products`. */
export function getMilestoneExplanation(id, products) {
  return (inhalesSmoke(products) ? smoke : noSmoke)[id];
}

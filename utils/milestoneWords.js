import { inhalesSmoke } from "@leeward/rules/choices";
import { t } from "../locales";

export function milestoneWords(id, products) {
  const { noSmoke, smoke, time } = t(`milestones.${id}`);
  return { time, title: inhalesSmoke(products) ? smoke : noSmoke };
}

export const BANDS = ["low", "moderate", "high", "very_high"];
export const CRISIS_OUTCOMES = ["resisted", "slipped", "abandoned"];
export const PLANS = ["weekly", "annual"];
export const PRODUCTS = ["cigarette", "heated", "vape", "hookah"];
export const READY_STEPS = ["clearOut", "tellSomeone", "askAboutAids", "planTriggers", "record"];
export const REPORT_REASONS = [
  "spam",
  "abuse",
  "harmful_advice",
  "at_risk",
  "personal_data",
  "other",
];
export const TRIGGERS = [
  "stress",
  "coffee",
  "meals",
  "friends",
  "alcohol",
  "boredom",
  "waking",
  "breaks",
  "mood",
];

/** Claims about carbon monoxide, tar and the like hold only for products that burn. */
export function inhalesSmoke(products) {
  return products.includes("cigarette") || products.includes("hookah");
}

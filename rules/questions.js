/**
 * The test. `points` count towards the score and `cues` towards the trigger chart. Ids are stored
 * with results, so they never change; the words are in the locale files.
 */
export const QUESTIONS = [
  {
    id: "products",
    options: [
      { id: "cigarette", products: ["cigarette"] },
      { id: "heated", products: ["heated"] },
      { id: "vape", products: ["vape"] },
      { id: "hookah", products: ["hookah"] },
      { id: "cigarette_vape", points: 2, products: ["cigarette", "vape"] },
      { id: "cigarette_heated", points: 2, products: ["cigarette", "heated"] },
      { id: "cigarette_hookah", points: 2, products: ["cigarette", "hookah"] },
      { id: "heated_vape", points: 2, products: ["heated", "vape"] },
    ],
  },
  {
    id: "amount",
    options: [
      { id: "up_to_2", units: 1 },
      { id: "up_to_5", points: 4, units: 4 },
      { id: "up_to_10", points: 9, units: 8 },
      { id: "up_to_20", points: 15, units: 15 },
      { id: "up_to_30", points: 20, units: 25 },
      { id: "over_30", points: 25, units: 35 },
    ],
  },
  {
    id: "firstUse",
    options: [
      { cues: { waking: 0.85 }, id: "within_5", points: 27 },
      { cues: { waking: 0.6 }, id: "within_30", points: 19 },
      { cues: { waking: 0.3 }, id: "within_60", points: 11 },
      { cues: { waking: 0.1 }, id: "later", points: 4 },
      { id: "not_daily" },
    ],
  },
  {
    id: "urges",
    options: [
      { id: "faint" },
      { id: "noticeable", points: 5 },
      { id: "strong", points: 10 },
      { id: "overwhelming", points: 14 },
    ],
  },
  {
    id: "holdingOff",
    options: [
      { id: "easy" },
      { cues: { breaks: 0.1 }, id: "on_my_mind", points: 4 },
      { cues: { breaks: 0.15, mood: 0.15 }, id: "restless", points: 8 },
      { cues: { breaks: 0.25, mood: 0.1 }, id: "step_out", points: 12 },
    ],
  },
  {
    id: "night",
    options: [
      { id: "never" },
      { cues: { waking: 0.05 }, id: "sometimes", points: 5 },
      { cues: { waking: 0.1 }, id: "often", points: 9 },
    ],
  },
  {
    id: "stress",
    options: [
      { cues: { stress: 0.1 }, id: "rarely" },
      { cues: { stress: 0.35 }, id: "sometimes", points: 2 },
      { cues: { mood: 0.1, stress: 0.6 }, id: "usually", points: 4 },
      { cues: { mood: 0.15, stress: 0.75 }, id: "always", points: 6 },
    ],
  },
  {
    id: "routine",
    options: [
      { cues: { coffee: 0.75, meals: 0.2 }, id: "coffee" },
      { cues: { coffee: 0.2, meals: 0.75 }, id: "meals" },
      { cues: { breaks: 0.65, coffee: 0.2 }, id: "breaks" },
      { cues: { boredom: 0.45 }, id: "winding_down" },
    ],
  },
  {
    id: "company",
    options: [
      { cues: { alcohol: 0.2, friends: 0.7 }, id: "friends" },
      { cues: { alcohol: 0.8, friends: 0.4 }, id: "drinking" },
      { cues: { boredom: 0.25, mood: 0.15 }, id: "alone" },
      { cues: { friends: 0.25 }, id: "same" },
    ],
  },
  {
    id: "feeling",
    options: [
      { cues: { stress: 0.2 }, id: "tense" },
      { cues: { boredom: 0.5 }, id: "bored" },
      { cues: { mood: 0.55 }, id: "low" },
      { cues: { alcohol: 0.1, friends: 0.2 }, id: "cheerful" },
    ],
  },
  {
    id: "attempts",
    options: [
      { id: "none" },
      { id: "one_or_two", points: 2 },
      { id: "three_to_five", points: 4 },
      { id: "more", points: 5 },
    ],
  },
  {
    // Ranges are in US dollars, and the app scales them to the user's currency.
    id: "cost",
    options: [
      { id: "lowest", range: [0, 5] },
      { id: "low", range: [5, 10] },
      { id: "middle", range: [10, 15] },
      { id: "high", range: [15, 25] },
      { id: "highest", range: [25, null] },
    ],
  },
];

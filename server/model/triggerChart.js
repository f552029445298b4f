import { TRIGGERS } from "@leeward/rules/choices";
import { TEXT_LIMITS } from "@leeward/rules/limits";
import { QUESTIONS } from "@leeward/rules/questions";
import { CHART_BARS, chosenOption, rankTriggers } from "@leeward/rules/score";
import { cleanText } from "@leeward/rules/text";
import { z } from "zod";

// A top bar below this means that the model answered on another scale, such as 0 to 1 or 0 to 10.
const LOWEST_TOP_WEIGHT = 11;

const QUESTION_MEANINGS = {
  amount: "Uses a day",
  attempts: "Earlier attempts to stop",
  company: "In whose company they use most",
  cost: "Price that they pay",
  feeling: "Feeling that most brings on an urge",
  firstUse: "Minutes from waking to first use",
  holdingOff: "How it is to hold off where use is not allowed",
  night: "Wakes at night to use",
  products: "Products used",
  routine: "Routine most tied to use",
  stress: "Uses when under stress",
  urges: "Strength of urges",
};

const CHART_INSTRUCTIONS = `You chart what triggers a person's nicotine use, from their answers to a short test in Leeward, an app for stopping.
Reply with JSON only: {"triggers": [{"name", "weight"}], "summary"}.
"triggers" holds their ${CHART_BARS} strongest, each once, named from: ${TRIGGERS.join(", ")}. "weight" is a whole number from 0 (no pull) to 100 (the strongest pull) and must follow from the answers.
"summary" is one or two calm sentences in British English, under 250 characters, addressed to the person: name the pattern and where their plan could begin. Speak only of the products that they use. No blame, statistics, diagnosis or medicine.`;

// Model servers hold whole numbers to a schema's bounds, but not decimals.
const chartSchema = z.object({
  triggers: z
    .array(z.object({ name: z.enum(TRIGGERS), weight: z.int().min(0).max(100) }))
    .min(1)
    .max(TRIGGERS.length),
  // Last, so that the model writes it with its weights already chosen.
  summary: z.string().max(TEXT_LIMITS.triggerSummary),
});

const CHART_FORMAT = {
  json_schema: { name: "trigger_chart", schema: z.toJSONSchema(chartSchema), strict: true },
  type: "json_schema",
};

export function buildChartRequest(answers) {
  const lines = QUESTIONS.map(
    ({ id }) => `${QUESTION_MEANINGS[id]}: ${chosenOption(answers, id).id.replaceAll("_", " ")}`,
  );
  return {
    max_tokens: 400,
    messages: [
      { content: CHART_INSTRUCTIONS, role: "system" },
      { content: lines.join("\n"), role: "user" },
    ],
    response_format: CHART_FORMAT,
    temperature: 0.2,
  };
}

/** The model's answer as a chart, strongest trigger first. Throws on nonsense. */
export function readChart(json) {
  const { summary, triggers } = chartSchema.parse(JSON.parse(json));
  const makesSense =
    new Set(triggers.map(({ name }) => name)).size === triggers.length &&
    triggers.some(({ weight }) => weight >= LOWEST_TOP_WEIGHT) &&
    /\p{L}/u.test(summary);
  if (!makesSense) throw new Error("The model's chart makes no sense");

  return {
    summary: cleanText(summary),
    triggers: rankTriggers(triggers.map(({ name, weight }) => ({ name, weight: weight / 100 }))),
  };
}

import { TRIGGERS } from "@leeward/rules/choices";
import { TEXT_LIMITS } from "@leeward/rules/limits";
import { QUESTIONS } from "@leeward/rules/questions";
import { chartTriggers, scoreTest } from "@leeward/rules/score";
import { SECOND_MS } from "@leeward/rules/time";
import { z } from "zod";
import { givenValues } from "../db/statements.js";
import { throwUnavailable } from "../http/errors.js";
import { id, nullableText, pastInstant } from "../http/fields.js";
import { HISTORY } from "./kinds.js";
import { listRoute } from "./lists.js";
import { recordSaver } from "./revisions.js";

// By then the app has drawn its own chart.
const CHART_TIMEOUT_MS = 8 * SECOND_MS;

const answers = z.object(
  Object.fromEntries(
    QUESTIONS.map((question) => [question.id, z.enum(question.options.map((option) => option.id))]),
  ),
);

const triggers = z
  .array(z.object({ name: z.enum(TRIGGERS), weight: z.number().min(0).max(1) }))
  .refine(
    (bars) => new Set(bars.map(({ name }) => name)).size === bars.length,
    "must not repeat a trigger",
  );

const testResult = z
  .object({
    aiSummary: nullableText(TEXT_LIMITS.triggerSummary).default(null),
    answers,
    createdAt: pastInstant.default(() => new Date()),
    id,
    triggers: triggers.optional(),
  })
  .transform((result) => ({
    ...result,
    ...scoreTest(result.answers),
    ...(!result.triggers && { aiSummary: null, triggers: chartTriggers(result.answers) }),
  }));

export const testResultRoutes = [
  listRoute("/test-results", HISTORY.testResults),
  {
    method: "post",
    path: "/test-results",
    access: "signedIn",
    body: testResult,
    handle: recordSaver(HISTORY.testResults, {
      values: givenValues(...HISTORY.testResults.fields),
    }),
  },
  {
    method: "post",
    path: "/test-results/chart",
    access: "public",
    networkLimit: "chartsByNetwork",
    body: z.object({ answers }),
    handle: chartByModel,
  },
];

function chartByModel({ body }, { model }) {
  if (!model) throwUnavailable();
  const signal = AbortSignal.timeout(CHART_TIMEOUT_MS);
  return model.chartTriggers({ answers: body.answers, signal }).catch(throwUnavailable);
}

import { TRIGGERS } from "@leeward/rules/choices";
import { chartTriggers, scoreTest } from "@leeward/rules/score";
import { randomUUID } from "expo-crypto";
import { request } from "../api/http";
import { defineLocal } from "./local";
import { commit } from "./outbox";

const CHART_TIMEOUT_MS = 8000;

/** The test in progress. `chart` is the one that the Result screen showed for these answers. */
export const testDraft = defineLocal("testDraft", { answers: {}, chart: null });

/** The model's chart, or the local one if the model is away, slow or makes no sense. */
export async function fetchChart(answers) {
  const reply = await request("POST", "/test-results/chart", {
    body: { answers },
    timeoutMs: CHART_TIMEOUT_MS,
  }).catch(() => null);
  return isChart(reply)
    ? { aiSummary: reply.summary, triggers: reply.triggers }
    : { aiSummary: null, triggers: chartTriggers(answers) };
}

export function saveResult({ answers, chart }) {
  return commit("saveTestResult", {
    answers,
    createdAt: new Date().toISOString(),
    id: randomUUID(),
    ...chart,
    ...scoreTest(answers),
  });
}

function isChart(reply) {
  return (
    typeof reply?.summary === "string" &&
    Array.isArray(reply.triggers) &&
    reply.triggers.length > 0 &&
    reply.triggers.every(
      (bar) => TRIGGERS.includes(bar?.name) && bar.weight >= 0 && bar.weight <= 1,
    )
  );
}

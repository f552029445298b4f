import { isTestComplete, scoreTest } from "@leeward/rules/score";
import { router } from "expo-router";
import { useEffect, useState } from "react";
import { readLocal, saveLocal } from "../state/local";
import { useStage } from "../state/stage";
import { fetchChart, saveResult, testDraft } from "../state/test";
import { useAction } from "./useAction";

/** The result of the test just taken. `result` is null if it is unfinished. */
export function useResult() {
  const stage = useStage();
  const [draft, setDraft] = useState(() => readLocal(testDraft));
  const { answers, chart } = draft;
  const isRetake = stage === "member";
  const isComplete = isTestComplete(answers);

  useEffect(() => {
    if (isComplete && !chart) {
      fetchChart(answers).then((fetched) => setDraft({ answers, chart: fetched }));
    }
  }, [answers, chart, isComplete]);

  const save = useAction(async () => {
    if (stage === "guest") {
      await saveLocal(testDraft, draft);
      router.navigate("/sign-in");
      return;
    }
    await saveResult(draft);
    if (isRetake) router.dismissTo("/journey?view=plan");
    await saveLocal(testDraft, null);
  });

  return { chart, isRetake, result: isComplete ? scoreTest(answers) : null, save };
}

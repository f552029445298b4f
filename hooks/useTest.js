import { priceScaleOf } from "@leeward/rules/currencies";
import { QUESTIONS } from "@leeward/rules/questions";
import { chosenOption } from "@leeward/rules/score";
import { router } from "expo-router";
import { useState } from "react";
import { t } from "../locales";
import { saveLocal, useLocal } from "../state/local";
import { useStage } from "../state/stage";
import { testDraft } from "../state/test";
import { formatWholeMoney } from "../utils/format";
import { goBack } from "../utils/navigation";
import { phoneCurrency } from "../utils/phoneCurrency";
import { tForProducts } from "../utils/productWords";
import { useAction } from "./useAction";
import { useBackButton } from "./useBackButton";
import { useHaptics } from "./useHaptics";

export function useTest() {
  const { answers } = useLocal(testDraft);
  const isRetake = useStage() === "member";
  const playHaptic = useHaptics();
  const [index, setIndex] = useState(() => firstUnanswered(answers));
  const { id, options } = QUESTIONS[index];
  const products = chosenOption(answers, "products")?.products ?? [];

  const answer = useAction(async (optionId) => {
    playHaptic();
    if (optionId !== answers[id]) {
      await saveLocal(testDraft, { answers: { ...answers, [id]: optionId }, chart: null });
    }
    if (index + 1 < QUESTIONS.length) setIndex(index + 1);
    else router.navigate("/result");
  });

  function handleBack() {
    if (index > 0) setIndex(index - 1);
    else goBack();
  }
  useBackButton(handleBack, index > 0);

  return {
    answer,
    number: index + 1,
    onBack: handleBack,
    onClose: isRetake ? goBack : null,
    question: {
      chosen: answers[id],
      hint: tForProducts(`test.questions.${id}.hint`, products),
      options: options.map((option) => ({ id: option.id, label: labelOf(id, option) })),
      title: tForProducts(`test.questions.${id}.title`, products),
    },
    total: QUESTIONS.length,
  };
}

function firstUnanswered(answers) {
  const index = QUESTIONS.findIndex(({ id }) => !chosenOption(answers, id));
  return index === -1 ? QUESTIONS.length - 1 : index;
}

function labelOf(questionId, { id, range }) {
  if (!range) return t(`test.questions.${questionId}.options.${id}`);
  const [low, high] = range.map(
    (dollars) => dollars && formatWholeMoney(dollars * priceScaleOf(phoneCurrency), phoneCurrency),
  );
  if (!low) return t("test.prices.under", { high });
  return t(high ? "test.prices.between" : "test.prices.over", { high, low });
}

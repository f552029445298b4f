import { getAdjacentSteps, getStepNumber } from "@leeward/rules/crisisSteps";
import { useIsFocused } from "expo-router";
import { use, useEffect, useState } from "react";
import { CoveredContext } from "../context/CoveredContext";
import { t } from "../locales";
import { holdMemberStage } from "../state/stage";
import { useSynced } from "../state/synced";
import { useBackButton } from "./useBackButton";
import { useCrisisSession } from "./useCrisisSession";
import { useCue } from "./useCue";
import { useLeaveGuard } from "./useLeaveGuard";
import { useNewestMessage } from "./useNewestMessage";

/** The state of one crisis: the current step or exercise, the closing question and the session. */
export function useCrisis() {
  const [step, setStep] = useState("breathing");
  const [stepsReached, setStepsReached] = useState(1);
  const [exercise, setExercise] = useState(null);
  const [trigger, setTrigger] = useState(null);
  const [isQuestionOpen, setIsQuestionOpen] = useState(false);
  const [hasPlaybackError, setHasPlaybackError] = useState(false);
  const message = useNewestMessage();
  const { products } = useSynced("profile");
  const { answer, saveAsAbandoned, session } = useCrisisSession(stepsReached, trigger);
  const isFocused = useIsFocused();
  const isLocked = use(CoveredContext);

  const isRunning = !session || session.outcome === "abandoned";
  // While false, nothing plays, vibrates or advances: the user may be calling a helpline.
  const active = isRunning && isFocused && !isLocked && !isQuestionOpen;
  const hasMessage = Boolean(message) && !hasPlaybackError;
  const { nextStep, previousStep } = getAdjacentSteps(step, hasMessage);

  function goToStep(targetStep) {
    setStep(targetStep);
    setStepsReached(Math.max(stepsReached, getStepNumber(targetStep)));
  }

  function openQuestion() {
    setIsQuestionOpen(true);
  }

  function closeQuestion() {
    setIsQuestionOpen(false);
  }

  function closeExercise() {
    setExercise(null);
  }

  useEffect(() => holdMemberStage(), []);
  // Breathing and the exercises announce their own instructions.
  useCue(t(`crisis.${step}.title`), active && step !== "breathing" && !exercise);
  // The leave guard alone would let Android exit the app when no screen is below this one.
  useBackButton(exercise ? closeExercise : openQuestion, isRunning);
  const leaveScreen = useLeaveGuard(isRunning, openQuestion);

  function skipQuestion() {
    saveAsAbandoned();
    closeQuestion();
    leaveScreen();
  }

  if (active && step === "message" && !hasMessage) goToStep(nextStep);

  return {
    active,
    exercise,
    layout: {
      onBack: previousStep && (() => goToStep(previousStep)),
      onClose: openQuestion,
      onNext: nextStep && (() => goToStep(nextStep)),
      stepNumber: getStepNumber(step),
    },
    message,
    onCloseExercise: closeExercise,
    onOpenExercise: setExercise,
    onPlaybackError: () => setHasPlaybackError(true),
    onSelectTrigger: setTrigger,
    question: isQuestionOpen && { answer, onClose: closeQuestion, onSkip: skipQuestion, products },
    session,
    step,
    trigger,
  };
}

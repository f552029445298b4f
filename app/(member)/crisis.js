import { useKeepAwake } from "expo-keep-awake";
import { Breathing } from "../../components/breathing";
import {
  ClosingQuestion,
  CoachStep,
  CrisisLayout,
  HelplineStep,
  MessageStep,
  ResistedOutcome,
  SlippedOutcome,
} from "../../components/crisis";
import {
  DistractionStep,
  ShareExercise,
  SteppedExercise,
  TimedExercise,
} from "../../components/distractions";
import { useBreathing } from "../../hooks/useBreathing";
import { useCrisis } from "../../hooks/useCrisis";
import { useCrisisSlip } from "../../hooks/useCrisisSlip";
import { useCrisisSummary } from "../../hooks/useCrisisSummary";
import { useDistractions } from "../../hooks/useDistractions";
import { useHelplines } from "../../hooks/useHelplines";
import { useShareExercise } from "../../hooks/useShareExercise";
import { useSteppedExercise } from "../../hooks/useSteppedExercise";
import { useTimedExercise } from "../../hooks/useTimedExercise";

// Each page connects one hook to one view, so a page's timers and modules start when it mounts.
const STEP_PAGES = {
  breathing: BreathingPage,
  coach: CoachStep,
  distractions: DistractionPage,
  helplines: HelplinePage,
  message: MessageStep,
};
const EXERCISE_PAGES = { share: SharePage, stepped: SteppedPage, timed: TimedPage };

export default function CrisisScreen() {
  const { session, ...crisis } = useCrisis();
  if (session?.outcome === "resisted") return <ResistedPage session={session} />;
  if (session?.outcome === "slipped") return <SlippedPage session={session} />;
  return <RunningCrisis {...crisis} />;
}

function RunningCrisis({ question, step, ...props }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const Page = props.exercise ? EXERCISE_PAGES[props.exercise.kind] : STEP_PAGES[step];
  return (
    <>
      <Page {...props} />
      {question ? <ClosingQuestion {...question} /> : null}
    </>
  );
}

function BreathingPage({ active, layout }) {
  const breathing = useBreathing({ active, onDone: layout.onNext });
  return (
    <CrisisLayout {...layout} stepProgress={breathing.fill}>
      <Breathing {...breathing} />
    </CrisisLayout>
  );
}

function DistractionPage(props) {
  return <DistractionStep {...props} {...useDistractions(props.trigger)} />;
}

function TimedPage(props) {
  return <TimedExercise {...props} {...useTimedExercise(props.exercise, props.active)} />;
}

function SteppedPage(props) {
  return <SteppedExercise {...props} {...useSteppedExercise(props.exercise, props.active)} />;
}

function SharePage(props) {
  return <ShareExercise {...props} share={useShareExercise()} />;
}

function HelplinePage({ layout }) {
  return <HelplineStep helplines={useHelplines()} layout={layout} />;
}

function ResistedPage({ session }) {
  return <ResistedOutcome summary={useCrisisSummary(session)} />;
}

function SlippedPage({ session }) {
  return <SlippedOutcome {...useCrisisSlip(session.id)} summary={useCrisisSummary(session)} />;
}

import { EXERCISES } from "@leeward/rules/distractions";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { t } from "../../locales";
import { advanceSeconds, pressControl, renderScreen } from "../../test/crisisScreens";

const { MessagePlayer } = jest.requireMock("../../components/messages/MessagePlayer");

const MESSAGE_RECORDS = {
  "local.messages": [{ durationSec: 5, fileName: "one.m4a", kind: "audio", title: "Monday" }],
};

async function skipBreathing(options) {
  await renderScreen("/crisis", options);
  await pressControl("Next step");
}

function getFirstExercise() {
  const titles = EXERCISES.map(({ id }) => t(`crisis.exercises.${id}.title`));
  return screen.getAllByText(new RegExp(titles.join("|")))[0];
}

test("a message whose file is missing is skipped", async () => {
  await skipBreathing({ fileUri: null, records: MESSAGE_RECORDS });
  expect(screen.getByLabelText("Step 3 of 5")).toBeOnTheScreen();
});

test("a playback error advances to the distractions", async () => {
  await skipBreathing({ fileUri: "file:///one.m4a", records: MESSAGE_RECORDS });
  const [{ onError }] = MessagePlayer.mock.lastCall;
  await act(async () => onError());
  expect(screen.getByLabelText("Step 3 of 5")).toBeOnTheScreen();
});

test("the closing question pauses the message", async () => {
  await skipBreathing({ fileUri: "file:///one.m4a", records: MESSAGE_RECORDS });
  await pressControl("Close");
  expect(MessagePlayer.mock.lastCall[0].active).toBe(false);
});

test("the latest test result orders the exercises", async () => {
  const testResults = [
    { triggers: [{ name: "stress", weight: 1 }] },
    { triggers: [{ name: "coffee", weight: 0.8 }] },
  ];
  await skipBreathing({ records: { testResults } });
  expect(getFirstExercise()).toHaveTextContent("Sip cold water");
});

test("selecting a trigger reorders the exercises", async () => {
  await skipBreathing();
  await pressControl("Something else");
  await pressControl("Boredom", "radio");
  expect(getFirstExercise()).toHaveTextContent("Take a short walk");
});

test("a trigger without a saved plan shows a suggestion", async () => {
  await skipBreathing();
  await pressControl("Stress", "radio");
  expect(screen.getByText(/then I will step away and take four slow breaths/)).toBeOnTheScreen();
});

test("the wave exercise completes after one minute", async () => {
  await skipBreathing();
  await pressControl(/Ride the wave/);
  await advanceSeconds(59);
  expect(screen.queryByText(/you stayed with it/)).toBeNull();
  await advanceSeconds(1);
  expect(screen.getByText(/you stayed with it/)).toBeOnTheScreen();
});

test("grounding asks for 5, 4, 3, 2 and 1 items", async () => {
  await skipBreathing();
  await pressControl(/5-4-3-2-1/);
  for (const itemCount of [5, 4, 3, 2, 1]) {
    expect(screen.getAllByRole("checkbox", { checked: false })).toHaveLength(itemCount);
    await pressControl(`Found 1 of ${itemCount}`, "checkbox");
    await pressControl("Next");
  }
  expect(screen.getByText(/you stayed with it/)).toBeOnTheScreen();
});

test.each(EXERCISES.filter(({ kind }) => kind !== "share"))(
  "exercise $id has one instruction per cue",
  ({ cueSeconds, id, itemCounts }) => {
    expect(t(`crisis.exercises.${id}.instructions`)).toHaveLength(
      (cueSeconds ?? itemCounts).length,
    );
  },
);

test("returning from the coach resumes at step 4", async () => {
  await skipBreathing();
  await pressControl("Next step");
  await pressControl("Talk to coach");
  expect(screen).toHavePathname("/crisis-coach");
  await act(async () => router.back());
  expect(screen.getByLabelText("Step 4 of 5")).toBeOnTheScreen();
});

import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { readSynced } from "../../state/synced";
import {
  failNextStorageWrite,
  pressControl,
  renderScreen,
  typeNote,
} from "../../test/crisisScreens";

async function openQuestion(options) {
  await renderScreen("/crisis", options);
  await pressControl("Close");
}

async function answerQuestion(answer) {
  await openQuestion();
  await pressControl(answer);
}

test("a running crisis is already stored as abandoned", async () => {
  await renderScreen("/crisis");
  await pressControl("Next step");
  expect(readSynced("crisisSessions")).toMatchObject([{ outcome: "abandoned", stepsReached: 3 }]);
});

test("a storage error does not interrupt the steps", async () => {
  await renderScreen("/crisis");
  failNextStorageWrite();
  await pressControl("Next step");
  expect(screen.getByLabelText("Step 3 of 5")).toBeOnTheScreen();
});

test.each([
  { expected: "Did you vape?", products: ["vape"] },
  { expected: "Did you vape or use a stick?", products: ["heated", "vape"] },
])("a user of $products is not asked about smoking", async ({ expected, products }) => {
  await openQuestion({ products });
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  { answer: "No", outcome: "resisted", slipCount: 0 },
  { answer: "Yes", outcome: "slipped", slipCount: 1 },
  { answer: "Leave without answering", outcome: "abandoned", slipCount: 0 },
])("$answer stores $outcome and $slipCount slips", async ({ answer, outcome, slipCount }) => {
  await answerQuestion(answer);
  expect(readSynced("crisisSessions")).toMatchObject([{ outcome }]);
  expect(readSynced("slips")).toHaveLength(slipCount);
});

test("leaving without answering returns to Home", async () => {
  await answerQuestion("Leave without answering");
  expect(screen).toHavePathname("/");
});

test("a double tap on Yes logs one slip", async () => {
  await openQuestion();
  const yesButton = screen.getByRole("button", { name: "Yes" });
  await act(async () => {
    fireEvent.press(yesButton);
    fireEvent.press(yesButton);
  });
  expect(readSynced("slips")).toHaveLength(1);
});

test("a storage error on Yes is shown and stores no slip", async () => {
  await openQuestion();
  failNextStorageWrite();
  await pressControl("Yes");
  expect(screen.getByText(/couldn't be saved on this phone/)).toBeOnTheScreen();
  expect(readSynced("slips")).toEqual([]);
});

test("No offers to record a message when there is none", async () => {
  await answerQuestion("No");
  await pressControl("Record a message for next time");
  expect(screen).toHavePathname("/messages");
});

test("Yes shows the free time before the slip and the remaining savings", async () => {
  await answerQuestion("Yes");
  expect(screen.getByText("5 d")).toBeOnTheScreen();
  expect(screen.getByText("$270.00")).toBeOnTheScreen();
});

test("Undo deletes the slip and stores the crisis as resisted", async () => {
  await answerQuestion("Yes");
  await pressControl("Undo, it wasn't a slip");
  expect(readSynced("slips")).toEqual([]);
  expect(readSynced("crisisSessions")).toMatchObject([{ outcome: "resisted" }]);
});

test("back navigation saves a typed note", async () => {
  await answerQuestion("Yes");
  typeNote("After lunch");
  await act(async () => router.back());
  expect(readSynced("slips")).toMatchObject([{ note: "After lunch" }]);
  expect(screen).toHavePathname("/");
});

test("a note with crisis wording shows the helplines before the page closes", async () => {
  await answerQuestion("Yes");
  typeNote("I want to kill myself");
  await pressControl("Done");
  expect(screen.getByText("You don't have to carry this alone")).toBeOnTheScreen();
  await pressControl("Done");
  expect(screen).toHavePathname("/");
});

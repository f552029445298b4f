import { HOUR_MS } from "@leeward/rules/time";
import { screen } from "@testing-library/react-native";
import { readSynced } from "../../state/synced";
import {
  failNextStorageWrite,
  NOW,
  pressControl,
  renderScreen,
  typeNote,
} from "../../test/crisisScreens";

function createSlips(slipCount) {
  return Array.from({ length: slipCount }, (_, index) => ({
    at: new Date(NOW - (slipCount - index) * HOUR_MS).toISOString(),
    id: `slip-${index}`,
    note: `Note ${index}`,
  }));
}

async function logSlip(note) {
  typeNote(note);
  await pressControl("Log slip");
}

test.each([
  { description: "only spaces", expected: null, text: "   " },
  { description: "200 emoji", expected: "🌊".repeat(200), text: ` ${"🌊".repeat(200)} ` },
])("a note of $description is trimmed and accepted", async ({ expected, text }) => {
  await renderScreen("/slips");
  await logSlip(text);
  expect(readSynced("slips")).toMatchObject([{ note: expected }]);
});

test("a note of 201 characters is rejected with an error", async () => {
  await renderScreen("/slips");
  await logSlip("a".repeat(201));
  expect(screen.getByText("Keep it to 200 characters.")).toBeOnTheScreen();
  expect(readSynced("slips")).toEqual([]);
});

test("a future time is rejected with an error", async () => {
  await renderScreen("/slips");
  await pressControl("Earlier", "radio");
  await pressControl("One hour later");
  await pressControl("Log slip");
  expect(screen.getByText("That time hasn't come yet.")).toBeOnTheScreen();
  expect(readSynced("slips")).toEqual([]);
});

test("an earlier time is stored as the slip's time", async () => {
  await renderScreen("/slips");
  await pressControl("Earlier", "radio");
  await pressControl("One hour earlier");
  await pressControl("Log slip");
  expect(readSynced("slips")).toMatchObject([{ at: new Date(NOW - HOUR_MS).toISOString() }]);
});

test("a storage error is shown and leaves the note in its field", async () => {
  await renderScreen("/slips");
  failNextStorageWrite();
  await logSlip("At the party");
  expect(screen.getByText(/couldn't be saved on this phone/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("At the party")).toBeOnTheScreen();
});

test("emergency wording shows the helplines even if the save fails", async () => {
  await renderScreen("/slips");
  failNextStorageWrite();
  await logSlip("I have chest pain and can't breathe");
  expect(screen.getByText("This may need help right now")).toBeOnTheScreen();
});

test("leaving with an unsaved note requires confirmation", async () => {
  await renderScreen("/slips");
  typeNote("At the party");
  await pressControl("Back");
  expect(screen).toHavePathname("/slips");
  await pressControl("Leave");
  expect(screen).toHavePathname("/");
});

test("slips older than the newest 20 are listed on request", async () => {
  await renderScreen("/slips", { records: { slips: createSlips(21) } });
  expect(screen.queryByText("Note 0")).toBeNull();
  await pressControl("Show earlier slips");
  expect(screen.getByText("Note 0")).toBeOnTheScreen();
});

import { buildNextIndexChunk, findCrisisWording } from "@leeward/rules/crisisWording";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { Keyboard } from "react-native";
import CoachScreen from "../../app/(tabs)/coach";
import { Text } from "../../components/ui/Text";
import { beginSession, launch } from "../../state/session";
import { FakeWebSocket } from "../../test/FakeWebSocket";

jest.mock("@leeward/rules/crisisWording", () => ({
  buildNextIndexChunk: jest.fn(() => true),
  findCrisisWording: jest.fn(jest.requireActual("@leeward/rules/crisisWording").findCrisisWording),
}));
// FlashList renders no rows without a native layout. The browser tests cover the real list.
jest.mock("@shopify/flash-list", () => ({ FlashList: require("react-native").FlatList }));
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock("expo-router", () => ({
  useFocusEffect: (effect) => require("react").useEffect(effect, [effect]),
}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("../../components/ui/Text", () => ({
  Text: jest.fn(jest.requireActual("../../components/ui/Text").Text),
}));
jest.mock("../../state/sync");

const IDLE_DELAY_MS = 1;
const CREATED_AT = "2027-01-05T12:00:00.000Z";
const HISTORY_PAGE = {
  items: [
    { createdAt: CREATED_AT, id: "2", interrupted: false, role: "coach", text: "Earlier reply" },
    { createdAt: CREATED_AT, id: "1", role: "user", text: "Earlier message" },
  ],
  next: null,
  remaining: 49,
};

function signInAsNewUser() {
  return beginSession({ account: { id: randomUUID() }, token: randomUUID() });
}

function getComposer() {
  return screen.getByLabelText("Write to your coach");
}

function typeDraft(text) {
  return act(async () => fireEvent.changeText(getComposer(), text));
}

async function sendMessage(text) {
  await typeDraft(text);
  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Send" })));
}

function receiveFrame(frame) {
  return act(async () => FakeWebSocket.getLatest().emitFrame(frame));
}

function getSentTexts() {
  return FakeWebSocket.getLatest().sentFrames.flatMap(({ text }) => text ?? []);
}

function getRenderedTexts() {
  return Text.mock.calls.map(([{ children }]) => [children].flat()[0]);
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(Keyboard, "dismiss");
  FakeWebSocket.install();
  global.requestIdleCallback = (callback) => setTimeout(callback, IDLE_DELAY_MS);
  global.cancelIdleCallback = clearTimeout;
  global.fetch = async () => ({ json: async () => HISTORY_PAGE, status: 200 });
  await launch({ serverUrl: "http://localhost", sessionToken: { write: jest.fn() } });
  await signInAsNewUser();
  render(<CoachScreen />);
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(async () => FakeWebSocket.getLatest().emitOpen());
});

test("a delta re-renders only the live bubble", async () => {
  await sendMessage("I have a craving");
  Text.mockClear();

  await receiveFrame({ text: "Let's", type: "delta" });
  await receiveFrame({ text: " breathe", type: "delta" });

  expect(getRenderedTexts()).toEqual(["Let's", "Let's breathe"]);
});

test("a keystroke does not re-render the thread", async () => {
  expect(getRenderedTexts()).toContain("Earlier reply");
  Text.mockClear();

  await typeDraft("I");

  expect(getRenderedTexts()).toEqual([]);
});

test("crisis wording is checked on send, not on mount or while typing", async () => {
  await typeDraft("I have");
  await sendMessage("I have a craving");

  expect(findCrisisWording.mock.calls).toEqual([["I have a craving"]]);
});

test("the phrase index is built one chunk per idle callback", () => {
  expect(buildNextIndexChunk).not.toHaveBeenCalled();

  jest.advanceTimersByTime(3 * IDLE_DELAY_MS);

  expect(buildNextIndexChunk).toHaveBeenCalledTimes(3);
});

test("an ordinary message leaves the keyboard open", async () => {
  await sendMessage("I have a craving");

  expect(Keyboard.dismiss).not.toHaveBeenCalled();
});

test("crisis wording dismisses the keyboard, which would cover the helpline card", async () => {
  await sendMessage("I want to die");

  expect(Keyboard.dismiss).toHaveBeenCalled();
});

test("a helpline card raised by the model dismisses the keyboard", async () => {
  await sendMessage("Something scares me");

  await receiveFrame({ text: "Are you safe?", type: "delta" });
  await receiveFrame({ code: "crisis", kind: "self_harm", type: "error" });

  expect(Keyboard.dismiss).toHaveBeenCalled();
});

test("a second message is sent only after the first reply has ended", async () => {
  await sendMessage("First");
  await sendMessage("Second");
  await receiveFrame({ text: "Reply", type: "delta" });
  expect(getSentTexts()).toEqual(["First"]);

  await receiveFrame({ type: "done" });

  expect(getSentTexts()).toEqual(["First", "Second"]);
});

test("a message over 2,000 characters stays in the composer unsent", async () => {
  const text = "a".repeat(2001);

  await sendMessage(text);

  expect(getSentTexts()).toEqual([]);
  expect(getComposer()).toHaveDisplayValue(text);
});

test("another account sees neither the chat nor the draft", async () => {
  await sendMessage("Unanswered message");
  await typeDraft("Private draft");

  await act(signInAsNewUser);

  expect(screen.queryByText(/Earlier reply|Unanswered message/)).toBeNull();
  expect(getComposer()).toHaveDisplayValue("");
});

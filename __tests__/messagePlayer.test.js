import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { EventEmitter } from "expo";
import { useAudioPlayer } from "expo-audio";

import { MessagePlayer } from "../components/messages/MessagePlayer";
import { CoveredContext } from "../context/CoveredContext";

jest.mock("expo-audio", () => ({
  setAudioModeAsync: async () => {},
  useAudioPlayer: jest.fn(),
  useAudioPlayerStatus: (player) =>
    require("expo").useEvent(player, "playbackStatusUpdate", { playing: false }),
}));
jest.mock("expo-router", () => ({ useIsFocused: () => true }));
jest.mock("expo-video", () => ({}));

const MESSAGE = { durationSec: 20, fileUri: "file:///audio.m4a", kind: "audio" };

let player;

function emitStatus(status) {
  act(() => player.emit("playbackStatusUpdate", status));
}

// Each tick schedules the next one in an effect, so React has to commit between ticks.
function advanceSeconds(seconds) {
  for (let elapsed = 0; elapsed < seconds; elapsed += 1) act(() => jest.advanceTimersByTime(1000));
}

beforeEach(() => {
  jest.useFakeTimers();
  player = Object.assign(new EventEmitter(), {
    currentTime: 0,
    pause: jest.fn(),
    play: jest.fn(),
    seekTo: jest.fn(),
  });
  useAudioPlayer.mockReturnValue(player);
});

test("playback starts when startAfterSec has elapsed", () => {
  render(<MessagePlayer message={MESSAGE} startAfterSec={3} />);

  advanceSeconds(2);
  expect(player.play).not.toHaveBeenCalled();
  advanceSeconds(1);
  expect(player.play).toHaveBeenCalledTimes(1);
});

test("Pause cancels the countdown", () => {
  render(<MessagePlayer message={MESSAGE} startAfterSec={3} />);
  fireEvent.press(screen.getByLabelText("Pause"));
  advanceSeconds(5);

  expect(player.play).not.toHaveBeenCalled();
});

test("the countdown does not advance while active is false", () => {
  render(<MessagePlayer active={false} message={MESSAGE} startAfterSec={3} />);
  advanceSeconds(5);

  expect(screen.getByText("Starts in 3")).toBeOnTheScreen();
});

test("playback that resumes behind the lock screen is paused", () => {
  render(
    <CoveredContext value>
      <MessagePlayer message={MESSAGE} />
    </CoveredContext>,
  );
  emitStatus({ playing: true });

  expect(player.pause).toHaveBeenCalled();
});

test("an exception from play() is shown as a retryable error", () => {
  player.play.mockImplementationOnce(() => {
    throw new Error("Session activation failed");
  });
  render(<MessagePlayer message={MESSAGE} startAfterSec={1} />);
  advanceSeconds(1);
  expect(screen.getByText(/If you're on a call/)).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText("Play"));
  expect(screen.queryByText(/If you're on a call/)).toBeNull();
});

test("a decoding error is shown and reported to onError", () => {
  const onError = jest.fn();
  render(<MessagePlayer message={MESSAGE} onError={onError} />);
  emitStatus({ error: "Source error", playing: false });

  expect(screen.getByText("This recording won't play")).toBeOnTheScreen();
  expect(onError).toHaveBeenCalledTimes(1);
});

import { act, screen } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";
import { router } from "expo-router";
import { useEffect } from "react";
import { AccessibilityInfo, AppState, DeviceEventEmitter, Platform, Share } from "react-native";
import { savePreference } from "../../state/preferences";
import { advanceSeconds, NOW, pressControl, renderScreen } from "../../test/crisisScreens";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));

const { impactAsync } = jest.requireMock("expo-haptics");

/** Moves the clock `seconds` past NOW without running timers, as in a suspended app. */
function resumeAfter(seconds) {
  jest.setSystemTime(NOW + seconds * 1000);
  return act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener("active");
  });
}

describe("haptics and announcements", () => {
  test("each of the twelve breathing phases has one haptic", async () => {
    await renderScreen("/crisis");
    await advanceSeconds(75);
    const expected = Array(4).fill(["medium", "light", "soft"]).flat();
    expect(impactAsync.mock.calls.flat()).toEqual(expected);
  });

  test("breathing has no haptics when the preference is off", async () => {
    await renderScreen("/crisis");
    await act(() => savePreference("haptics", false));
    impactAsync.mockClear();
    await advanceSeconds(4);
    expect(impactAsync).not.toHaveBeenCalled();
  });

  test("breathing has no haptics while the helplines are open", async () => {
    await renderScreen("/crisis");
    await pressControl("Helplines");
    impactAsync.mockClear();
    await advanceSeconds(4);
    expect(impactAsync).not.toHaveBeenCalled();
  });

  test("phases are announced, and seconds are not", async () => {
    await renderScreen("/crisis");
    await advanceSeconds(12);
    const announcements = AccessibilityInfo.announceForAccessibility.mock.calls.flat();
    expect(announcements).toEqual(["Breathe in", "Hold", "Breathe out"]);
  });
});

describe("returning from the background", () => {
  test("after 25 s, shows the hold of the second breath", async () => {
    await renderScreen("/crisis");
    await resumeAfter(25);
    expect(screen.getByText("Hold")).toBeOnTheScreen();
    expect(screen.getByText("Breath 2 of 4")).toBeOnTheScreen();
  });

  test("after breathing has ended, shows the next step", async () => {
    await renderScreen("/crisis");
    await resumeAfter(600);
    expect(screen.getByLabelText("Step 3 of 5")).toBeOnTheScreen();
  });

  test("counts the time in the background towards a walk", async () => {
    await renderScreen("/crisis");
    await pressControl("Next step");
    await pressControl(/Take a short walk/);
    await resumeAfter(100);
    expect(screen.getByText("1:20 left")).toBeOnTheScreen();
  });
});

describe("keep-awake", () => {
  const releaseWakeLock = jest.fn();

  // The real hook releases its wake lock on unmount.
  function useWakeLock() {
    useEffect(() => releaseWakeLock, []);
  }

  beforeAll(() => {
    useKeepAwake.mockImplementation(useWakeLock);
  });

  test("is active during the steps", async () => {
    await renderScreen("/crisis");
    await pressControl("Next step");
    expect(useKeepAwake).toHaveBeenCalled();
    expect(releaseWakeLock).not.toHaveBeenCalled();
  });

  test("is released once the closing question is answered", async () => {
    await renderScreen("/crisis");
    await pressControl("Close");
    await pressControl("No");
    expect(releaseWakeLock).toHaveBeenCalledTimes(1);
  });
});

test("a message template opens the share sheet with its text", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  const message = "Distract me, please. What was the best part of your day?";
  await renderScreen("/crisis");
  await pressControl("Next step");
  await pressControl(/Text someone/);
  await pressControl(message);
  expect(Share.share).toHaveBeenCalledWith({ message });
});

test("back navigation opens the closing question", async () => {
  await renderScreen("/crisis");
  await act(async () => router.back());
  expect(screen.getByText("Did you smoke?")).toBeOnTheScreen();
});

if (Platform.OS === "android") {
  describe("Android's back button", () => {
    function pressBackButton() {
      return act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
    }

    test.each([false, true])("opens the closing question (isDeepLink: %s)", async (isDeepLink) => {
      await renderScreen("/crisis", { isDeepLink });
      await pressBackButton();
      expect(screen.getByText("Did you smoke?")).toBeOnTheScreen();
    });

    test("returns from an exercise to the list", async () => {
      await renderScreen("/crisis");
      await pressControl("Next step");
      await pressControl(/Ride the wave/);
      await pressBackButton();
      expect(screen.getByText("Do one thing now")).toBeOnTheScreen();
    });

    test("returns from the helplines without the closing question", async () => {
      await renderScreen("/crisis");
      await pressControl("Helplines");
      await pressBackButton();
      expect(screen.getByText("Breathe in")).toBeOnTheScreen();
      expect(screen.queryByText("Did you smoke?")).toBeNull();
    });
  });
}

// Imported first, because it installs the mocks of the modules below.
import { launchAsGuest, launchAsMember } from "../../test/launchApp";
import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { AppState } from "react-native";

function openCrisis() {
  return act(async () => fireEvent.press(screen.getByRole("button", { name: "Crisis support" })));
}

function foregroundInTimeZone(timeZone) {
  getCalendars.mockReturnValue([{ timeZone }]);
  const subscriptions = [...AppState.addEventListener.mock.calls];
  return act(async () => subscriptions.forEach(([, listener]) => listener("active")));
}

test("a new install opens on Welcome", async () => {
  await launchAsGuest();

  expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
});

test("a member's app opens on Home", async () => {
  await launchAsMember();

  expect(screen.getByLabelText(/^5 days/)).toBeOnTheScreen();
});

test("one tap on Home starts the crisis breathing", async () => {
  await launchAsMember();
  await openCrisis();

  expect(screen.getByText("Breathe in")).toBeOnTheScreen();
});

test("the app reloads when it returns to Home in another time zone", async () => {
  await launchAsMember();
  await foregroundInTimeZone("America/New_York");

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test("the app does not reload when it returns in the same time zone", async () => {
  await launchAsMember();
  await foregroundInTimeZone("Europe/Berlin");

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test("a change of time zone does not interrupt a crisis", async () => {
  await launchAsMember();
  await openCrisis();
  await foregroundInTimeZone("America/New_York");

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

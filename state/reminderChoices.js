import { create } from "zustand";
import { defineLocal } from "./local";

export const REMINDER_SWITCHES = defineLocal("reminderSwitches", {
  evening: true,
  headsUp: false,
  milestone: true,
  morning: true,
  posts: true,
});

export const REMINDER_TIMES = defineLocal("reminderTimes", {
  evening: { hour: 20, minute: 0 },
  morning: { hour: 8, minute: 0 },
});

export const REMINDER_OFFER_ANSWERED = defineLocal("reminderOfferAnswered", false);

const usePhone = create(() => ({ permission: null }));

/** "granted", "undetermined" or "blocked"; null until the phone has said. */
export function usePushPermission() {
  return usePhone(({ permission }) => permission);
}

/** Never prompts. */
export async function checkPushPermission(push) {
  const permission = await push.getPermission();
  usePhone.setState({ permission });
  return permission;
}

export async function askPushPermission(push) {
  usePhone.setState({ permission: await push.requestPermission() });
}

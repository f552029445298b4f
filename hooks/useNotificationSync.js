import { router } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { useServices } from "../context/ServicesContext";
import { isNoticeRoute, isTabRoute } from "../notifications/notices";
import { accountStore } from "../state/accountStore";
import { useClock } from "../state/clock";
import { useLocal } from "../state/local";
import { createPostNoticeKeeper } from "../state/postNotices";
import { REMINDER_SWITCHES, usePushPermission } from "../state/reminderChoices";
import { createReminderKeeper } from "../state/reminders";
import { useStage } from "../state/stage";
import { useSynced } from "../state/synced";
import { useForeground } from "./useForeground";
import { useReconnect } from "./useReconnect";

/**
 * Syncs the scheduled reminders and the device token with the account, and navigates on a
 * notification tap. It never prompts. A failed sync is not displayed: the next trigger retries it.
 */
export function useNotificationSync() {
  const { push } = useServices();
  const isMember = useStage() === "member";
  const permission = usePushPermission();

  useReminderSync(push, isMember, permission);
  useDeviceTokenSync(push, isMember, permission);
  useNotificationNavigation(push, isMember);
}

function useReminderSync(push, isMember, permission) {
  const [syncReminders] = useState(() => createReminderKeeper(push));
  const timezoneOffset = useClock((now) => new Date(now).getTimezoneOffset());

  function requestSync() {
    syncReminders(isMember).catch(() => {});
  }

  const onChange = useEffectEvent(requestSync);
  useEffect(() => {
    // Deferred, so that planning never delays the first paint.
    const callbackId = requestIdleCallback(onChange);
    return () => cancelIdleCallback(callbackId);
  }, [isMember, permission, timezoneOffset]);
  // A store subscription, so that a slip or a check-in does not re-render the root layout.
  useEffect(() => accountStore.subscribe(onChange), []);
  useForeground(requestSync);
}

function useDeviceTokenSync(push, isMember, permission) {
  const [syncDeviceToken] = useState(() => createPostNoticeKeeper(push));
  const account = useSynced("account");
  const switches = useLocal(REMINDER_SWITCHES);
  const accountId = isMember && switches.posts && account ? account.id : null;

  function requestSync() {
    syncDeviceToken(accountId).catch(() => {});
  }

  const onChange = useEffectEvent(requestSync);
  useEffect(() => {
    onChange();
  }, [accountId, permission]);
  useForeground(requestSync);
  useReconnect(requestSync);
}

function useNotificationNavigation(push, isMember) {
  const onOpen = useEffectEvent((route) => {
    if (!isMember || !isNoticeRoute(route)) return;
    // From a stacked screen, navigate() would mount a second tab navigator above it.
    if (isTabRoute(route) && router.canDismiss()) router.dismissTo(route);
    else router.navigate(route);
  });
  useEffect(() => push.onOpen(onOpen), [push]);
}

import { router } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { useServices } from "../context/ServicesContext";
import { isNoticeRoute } from "../notifications/notices";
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
 * Keeps a member's reminders and post notices current, stops them for anyone else, and follows a
 * tap. It never prompts. Nobody asked for this work, so a fault is not shown: it is tried again.
 */
export function useReminderUpkeep() {
  const { push } = useServices();
  const member = useStage() === "member";
  const permission = usePushPermission();

  usePlannedReminders(push, member, permission);
  usePostNotices(push, member, permission);
  useNoticeTaps(push, member);
}

function usePlannedReminders(push, member, permission) {
  const [replan] = useState(() => createReminderKeeper(push));
  const zoneOffset = useClock((now) => new Date(now).getTimezoneOffset());

  function keepUp() {
    replan(member).catch(() => {});
  }

  // A subscription, so that a slip or a check-in does not redraw the root of the app.
  const onChange = useEffectEvent(keepUp);
  useEffect(() => {
    onChange();
    return accountStore.subscribe(onChange);
  }, [member, permission, zoneOffset]);
  useForeground(keepUp);
}

function usePostNotices(push, member, permission) {
  const [subscribe] = useState(() => createPostNoticeKeeper(push));
  const account = useSynced("account");
  const { posts } = useLocal(REMINDER_SWITCHES);
  const accountId = member && posts && account ? account.id : null;

  function keepUp() {
    subscribe(accountId).catch(() => {});
  }

  const onChange = useEffectEvent(keepUp);
  useEffect(() => {
    onChange();
  }, [accountId, permission]);
  useForeground(keepUp);
  useReconnect(keepUp);
}

function useNoticeTaps(push, member) {
  const onOpen = useEffectEvent((route) => {
    if (member && isNoticeRoute(route)) router.navigate(route);
  });
  useEffect(() => push.onOpen(onOpen), [push]);
}

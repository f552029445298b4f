import { getCalendars } from "expo-localization";
import { useEffect, useEffectEvent } from "react";
import { useServices } from "../context/ServicesContext";
import { phoneLocale } from "../locales/phoneLocale";
import { commit } from "../state/outbox";
import { renewFromStore } from "../state/subscription";
import { sync } from "../state/sync";
import { readSynced, useSynced } from "../state/synced";
import { useForeground } from "./useForeground";
import { useReconnect } from "./useReconnect";

/** Catches up with the server at launch, on return to the app and when the network comes back. */
export function useUpkeep() {
  const { billing } = useServices();
  const accountId = useSynced("account")?.id;

  async function catchUp() {
    const fault = await sync();
    if (fault || !readSynced("profile")) return;
    // Nobody asked for these, so a fault is not shown: the next catch-up tries them again.
    await Promise.allSettled([reportWhereabouts(), renewFromStore(billing)]);
  }

  const onAccountOpen = useEffectEvent(catchUp);
  useEffect(() => {
    onAccountOpen();
  }, [accountId]);
  useForeground(catchUp);
  useReconnect(catchUp);
}

// The server needs the zone to know when the coach's day turns over.
async function reportWhereabouts() {
  const { locale, timezone } = readSynced("profile");
  const here = {
    locale: phoneLocale.languageTag,
    timezone: getCalendars()[0].timeZone ?? timezone,
  };
  if (here.locale !== locale || here.timezone !== timezone) await commit("saveProfile", here);
}

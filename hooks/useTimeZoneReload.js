import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";
import { useNavigation } from "expo-router";
import { useState } from "react";
import { useForeground } from "./useForeground";

/**
 * Reloads the app when it returns to the foreground in another time zone with the calling screen
 * focused. Hermes caches the UTC offset and React Native never resets it, so until a reload `Date`
 * gives the previous zone's days and reminder times.
 */
export function useTimeZoneReload() {
  const navigation = useNavigation();
  const [initialTimeZone] = useState(getTimeZone);

  useForeground(() => {
    if (navigation.isFocused() && getTimeZone() !== initialTimeZone) {
      reloadAppAsync("The time zone changed");
    }
  });
}

function getTimeZone() {
  return getCalendars()[0].timeZone;
}

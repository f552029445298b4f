import { openURL } from "expo-linking";
import { useState } from "react";
import { ELSEWHERE, HELPLINE_COUNTRIES } from "../content/helplines";
import { t } from "../locales";
import { phoneLocale } from "../locales/phoneLocale";
import { savePreference, usePreference } from "../state/preferences";

/** The props of a HelplineCard. It needs no account, network or working storage. */
export function useHelplines() {
  const saved = usePreference("helplineCountry");
  const [unsaved, setUnsaved] = useState(null);
  const [error, setError] = useState(null);
  const country = unsaved ?? saved ?? phoneLocale.regionCode;

  return {
    country: HELPLINE_COUNTRIES.includes(country) ? country : ELSEWHERE,
    error,
    onCountryChange: (code) =>
      savePreference("helplineCountry", code).then(
        () => setUnsaved(null),
        () => setUnsaved(code),
      ),
    onOpen: (url) => openURL(url).catch(() => setError(t("helplines.cannotOpen"))),
  };
}

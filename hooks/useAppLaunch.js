import { hide as hideSplash } from "expo-splash-screen";
import { useEffect } from "react";
import { useServices } from "../context/ServicesContext";
import { usePreference } from "../state/preferences";
import { launch, useLaunch } from "../state/session";

export function useAppLaunch() {
  const services = useServices();
  const status = useLaunch((state) => state.status);

  useEffect(() => {
    if (status !== "opening") hideSplash();
  }, [status]);

  return { appearance: usePreference("appearance"), retry: () => launch(services), status };
}

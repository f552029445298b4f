import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { ServicesContext } from "./context/ServicesContext";

const routes = require.context("./app");

preventAutoHideAsync();

export function LeewardApp({ services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}

import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { memo } from "react";
import { ServicesContext } from "./context/ServicesContext";

const routes = require.context("./app");

preventAutoHideAsync();

// Memoized because each render of ExpoRoot rebuilds the route tree and remounts every screen.
export const LeewardApp = memo(function LeewardApp({ services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
});

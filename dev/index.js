import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { useFonts } from "expo-font";
import { Platform } from "react-native";
import { LeewardApp } from "../LeewardApp";
import { defineServices } from "../services";
import { fonts } from "../src/design";
import { launch } from "../state/session";
import { appHost, servicesOfHost } from "./host";
import { sampleBilling } from "./sampleBilling";

// A release has its fonts built in. Expo Go and the browser have to load them.
const FONT_FILES = {
  [fonts.bold]: require("../assets/fonts/Figtree-Bold.ttf"),
  [fonts.medium]: require("../assets/fonts/Figtree-Medium.ttf"),
  [fonts.regular]: require("../assets/fonts/Figtree-Regular.ttf"),
  [fonts.semibold]: require("../assets/fonts/Figtree-SemiBold.ttf"),
};

// The app is always served one port above its dev server.
const serverUrl = `http://${appHost.replace(/\d+$/, (port) => port - 1)}`;
const services = defineServices({
  ...servicesOfHost(),
  billing: sampleBilling,
  contactEmail: "support@leeward.test",
  serverUrl,
});

function DevApp() {
  const [fontsLoaded] = useFonts(FONT_FILES);
  return fontsLoaded || Platform.OS === "web" ? <LeewardApp services={services} /> : null;
}

launch(services);
registerRootComponent(DevApp);

import { isRunningInExpoGo } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { localPush } from "./localPush";

export const appHost = Platform.OS === "web" ? window.location.host : Constants.expoConfig.hostUri;

// Each is required where it is chosen, because importing a missing native module throws.
export function servicesOfHost() {
  if (Platform.OS === "web") {
    return require("./browser").browserServices;
  } else if (isRunningInExpoGo()) {
    return { ...require("../device").deviceServices, passkeys: null, push: localPush };
  } else {
    return {
      ...require("../device").deviceServices,
      passkeys: require("../device/passkeys").passkeys,
      push:
        Platform.OS === "ios"
          ? require("../notifications/scheduler.ios").scheduler
          : require("../notifications/scheduler.android").scheduler,
    };
  }
}

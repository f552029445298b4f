import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { deviceServices } from "./device";
import { passkeys } from "./device/passkeys";
import { LeewardApp } from "./LeewardApp";
import { scheduler } from "./notifications/scheduler";
import { defineServices } from "./services";

const services = defineServices({
  ...deviceServices,
  billing: null,
  contactEmail: Constants.expoConfig.extra.contactEmail,
  passkeys,
  push: scheduler,
  serverUrl: Constants.expoConfig.extra.serverUrl,
});

registerRootComponent(() => <LeewardApp services={services} />);

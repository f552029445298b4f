import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { deviceServices } from "./device";
import { passkeys } from "./device/passkeys";
import { LeewardApp } from "./LeewardApp";
import { scheduler } from "./notifications/scheduler";
import { defineServices } from "./services";
import { launch } from "./state/session";

const services = defineServices({
  ...deviceServices,
  billing: null,
  contactEmail: Constants.expoConfig.extra.contactEmail,
  passkeys,
  push: scheduler,
  serverUrl: Constants.expoConfig.extra.serverUrl,
});

// Called before the first render, so that storage is read while the router loads.
launch(services);
registerRootComponent(() => <LeewardApp services={services} />);

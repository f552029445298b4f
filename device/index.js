import { openSettings } from "expo-linking";
import { lock } from "./lock";
import { recordings } from "./recordings";
import { sessionToken } from "./sessionToken";
import { sharing } from "./sharing";

/** The services that every phone has, Expo Go included. */
export const deviceServices = {
  lock,
  openSystemSettings: openSettings,
  recordings,
  sessionToken,
  sharing,
};

import { openSettings } from "expo-linking";
import { recordings } from "./recordings";
import { sessionToken } from "./sessionToken";

/** The services that every phone has, Expo Go included. */
export const deviceServices = { openSystemSettings: openSettings, recordings, sessionToken };

import { useStore } from "zustand";
import { DEVICE, deviceStore } from "./deviceStore";

const DEFAULTS = { appearance: "system", haptics: true, helplineCountry: null };

export function usePreference(name) {
  return useStore(deviceStore, ({ records }) => records[name] ?? DEFAULTS[name]);
}

export function savePreference(name, value) {
  return deviceStore.save(() => ({ [name]: value }), DEVICE);
}

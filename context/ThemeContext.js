import { createContext, use } from "react";
import { useColorScheme } from "react-native";
import { palettes } from "../src/design";

const SchemeContext = createContext("dark");
const sheets = { dark: new WeakMap(), light: new WeakMap() };

export function Theme({ appearance = "system", children }) {
  const phoneScheme = useColorScheme() === "light" ? "light" : "dark";
  return (
    <SchemeContext value={appearance in palettes ? appearance : phoneScheme}>
      {children}
    </SchemeContext>
  );
}

export function useScheme() {
  return use(SchemeContext);
}

export function useColors() {
  return palettes[useScheme()];
}

/** The result of `buildStyles(colors)`, built once per theme and shared by every instance. */
export function useStyles(buildStyles) {
  return sheetFor(useScheme(), buildStyles);
}

function sheetFor(scheme, buildStyles) {
  if (!sheets[scheme].has(buildStyles)) {
    sheets[scheme].set(buildStyles, buildStyles(palettes[scheme]));
  }
  return sheets[scheme].get(buildStyles);
}

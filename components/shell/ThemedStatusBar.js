import { StatusBar } from "expo-status-bar";
import { useScheme } from "../../context/ThemeContext";

export function ThemedStatusBar() {
  return <StatusBar style={useScheme() === "dark" ? "light" : "dark"} />;
}

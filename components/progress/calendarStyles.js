import { StyleSheet } from "react-native";
import { radius } from "../../src/design";

/** Shared by the day cells and the legend. Markers differ in fill and border, not in colour alone. */
export function buildMarkerStyles(colors) {
  return StyleSheet.create({
    checkIn: { backgroundColor: colors.sage, borderRadius: radius.pill, height: 5, width: 5 },
    free: { backgroundColor: colors.sage },
    quitDay: { backgroundColor: colors.sageSoft, borderColor: colors.sage, borderWidth: 1 },
    slip: { borderColor: colors.warning, borderStyle: "dashed", borderWidth: 1 },
  });
}

import { StyleSheet } from "react-native";
import { radius } from "../../src/design";

/** Shared by the day cells and the legend. Each marker differs in shape as well as in colour. */
export function buildMarkerStyles(colors) {
  return StyleSheet.create({
    checkIn: { backgroundColor: colors.sage, borderRadius: radius.pill, height: 5, width: 5 },
    free: { backgroundColor: colors.sageSoft },
    slip: { borderColor: colors.warning, borderStyle: "dashed", borderWidth: 1 },
  });
}

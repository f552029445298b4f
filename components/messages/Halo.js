import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useStyles } from "../../context/ThemeContext";
import { radius, space } from "../../src/design";

const SHORT_SCREEN = 700;

/** Rings around a disc, which deepen as `swell` goes from 0 to 1. Nothing moves. */
export function Halo({ children, swell }) {
  const styles = useStyles(buildStyles);
  const band = useWindowDimensions().height < SHORT_SCREEN ? space.sm : space.lg;
  return (
    <View style={[styles.halo, { padding: band * 3 }]}>
      <View style={[styles.ring, { inset: band, opacity: 0.08 + 0.08 * swell }]} />
      <View style={[styles.ring, { inset: band * 2, opacity: 0.12 + 0.2 * swell }]} />
      {children}
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    halo: {
      alignSelf: "center",
      borderColor: colors.track,
      borderRadius: radius.pill,
      borderWidth: 1,
    },
    ring: { backgroundColor: colors.sage, borderRadius: radius.pill, position: "absolute" },
  });
}

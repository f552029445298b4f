import { StyleSheet, View } from "react-native";

import { useStyles } from "../../context/ThemeContext";
import { radius } from "../../src/design";
import { Icon } from "../ui";

export function Disc({ size, ...icon }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={[styles.disc, { height: size, width: size }]}>
      <Icon size={size * 0.375} tone="onAccent" {...icon} />
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    disc: {
      alignItems: "center",
      backgroundColor: colors.sage,
      borderRadius: radius.pill,
      justifyContent: "center",
    },
  });
}

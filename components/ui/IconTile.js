import { StyleSheet, View } from "react-native";
import { useStyles } from "../../context/ThemeContext";
import { radius } from "../../src/design";
import { Icon } from "./Icon";

export function IconTile({ icon, round, size = 40 }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={[styles.tile, round && styles.round, { height: size, width: size }]}>
      <Icon glyph={icon} size={size / 2} tone="sage" />
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    round: { borderRadius: radius.pill },
    tile: {
      alignItems: "center",
      backgroundColor: colors.sageSoft,
      borderRadius: radius.control,
      justifyContent: "center",
    },
  });
}

import { StyleSheet, View } from "react-native";
import { useStyles } from "../../context/ThemeContext";

export function Divider() {
  return <View style={useStyles(buildStyles).line} />;
}

function buildStyles(colors) {
  return StyleSheet.create({ line: { backgroundColor: colors.hairline, height: 1 } });
}

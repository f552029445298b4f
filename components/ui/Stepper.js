import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";
import { useStyles } from "../../context/ThemeContext";
import { radius } from "../../src/design";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

export function Stepper({ label, lessLabel, moreLabel, onLess, onMore }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.stepper}>
      <IconButton icon={Minus} label={lessLabel} onPress={onLess} variant="inset" />
      <Text tone="secondary" variant="labelStrong">
        {label}
      </Text>
      <IconButton icon={Plus} label={moreLabel} onPress={onMore} variant="inset" />
    </View>
  );
}

function buildStyles(colors) {
  return StyleSheet.create({
    stepper: {
      alignItems: "center",
      backgroundColor: colors.inset,
      borderRadius: radius.pill,
      flexDirection: "row",
      flexGrow: 1,
      justifyContent: "space-between",
      minWidth: 140,
    },
  });
}

import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { StyleSheet, View } from "react-native";
import { radius, space } from "../../src/design";
import { Button, IconButton } from "../ui";

/** A Button made from `buttonProps`, preceded by a back button if `onBack` is given. */
export function CrisisFooter({ backLabel, onBack, ...buttonProps }) {
  return (
    <View style={styles.row}>
      {onBack ? (
        <IconButton icon={ChevronLeft} label={backLabel} onPress={onBack} style={styles.back} />
      ) : null}
      <Button style={styles.button} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  back: { borderRadius: radius.card, height: 54, width: 54 },
  button: { flex: 1 },
  row: { alignItems: "center", flexDirection: "row", gap: space.md },
});

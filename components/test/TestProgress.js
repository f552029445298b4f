import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { t } from "../../locales";
import { space } from "../../src/design";
import { BackButton, IconButton, Meter, Text } from "../ui";

export function TestProgress({ number, onBack, onClose, total }) {
  return (
    <View style={styles.row}>
      <BackButton onPress={onBack} />
      <Meter fill={number / total} label={t("test.progress")} style={styles.meter} />
      <Text tone="faint" variant="label">
        {t("test.position", { number, total })}
      </Text>
      {onClose ? <IconButton icon={X} label={t("common.close")} onPress={onClose} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flex: 1 },
  row: { alignItems: "center", flexDirection: "row", gap: space.md },
});

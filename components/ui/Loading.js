import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useColors } from "../../context/ThemeContext";
import { t } from "../../locales";
import { space } from "../../src/design";
import { Text } from "./Text";

export function Loading({ label }) {
  const colors = useColors();
  return (
    <View style={styles.loading}>
      <ActivityIndicator aria-label={t("common.loading")} color={colors.sage} />
      {label ? (
        <Text centered tone="secondary">
          {label}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, gap: space.md, justifyContent: "center", paddingVertical: space.xl },
});

import { router } from "expo-router";
import Wind from "lucide-react-native/icons/wind";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { t } from "../../locales";
import { Button } from "../ui";

export const CrisisButton = memo(function CrisisButton() {
  return (
    <Button
      icon={Wind}
      label={t("home.crisis")}
      onPress={() => router.navigate("/crisis")}
      style={styles.button}
      variant="sage"
    />
  );
});

const styles = StyleSheet.create({ button: { minHeight: 62 } });

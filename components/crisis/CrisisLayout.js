import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { t } from "../../locales";
import { radius, space } from "../../src/design";
import { HelplineButton } from "../helplines";
import { Button, IconButton, Screen } from "../ui";
import { StepIndicator } from "./StepIndicator";

/** The layout of every crisis page. `footer`, if given, replaces the Back and Next buttons. */
export function CrisisLayout({
  children,
  footer,
  onBack,
  onClose,
  onNext,
  stepNumber,
  stepProgress = 1,
}) {
  return (
    <Screen
      footer={
        footer ?? (
          <View style={styles.row}>
            {onBack ? (
              <IconButton
                icon={ChevronLeft}
                label={t("crisis.previous")}
                onPress={onBack}
                style={styles.back}
              />
            ) : null}
            <Button
              label={t(onNext ? "crisis.next" : "crisis.finish")}
              onPress={onNext ?? onClose}
              style={styles.next}
              variant={onNext ? "outline" : "primary"}
            />
          </View>
        )
      }
      top={
        <View style={[styles.row, styles.top]}>
          <IconButton icon={X} label={t("common.close")} onPress={onClose} />
          <StepIndicator stepNumber={stepNumber} stepProgress={stepProgress} />
          <HelplineButton />
        </View>
      }
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  back: { borderRadius: radius.card, height: 54, width: 54 },
  next: { flex: 1 },
  row: { alignItems: "center", flexDirection: "row", gap: space.md },
  top: { paddingBottom: space.xs },
});

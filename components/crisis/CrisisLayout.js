import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { t } from "../../locales";
import { space } from "../../src/design";
import { HelplineButton } from "../helplines";
import { IconButton, Screen } from "../ui";
import { CrisisFooter } from "./CrisisFooter";
import { StepIndicator } from "./StepIndicator";

/** The layout of every crisis page. A `footer` in `screenProps` replaces Back and Next. */
export function CrisisLayout({
  onBack,
  onClose,
  onNext,
  stepNumber,
  stepProgress = 1,
  ...screenProps
}) {
  return (
    <Screen
      footer={
        <CrisisFooter
          backLabel={t("crisis.previous")}
          label={t(onNext ? "crisis.next" : "crisis.finish")}
          onBack={onBack}
          onPress={onNext ?? onClose}
          variant={onNext ? "outline" : "primary"}
        />
      }
      top={
        <View style={styles.top}>
          <IconButton icon={X} label={t("common.close")} onPress={onClose} />
          <StepIndicator stepNumber={stepNumber} stepProgress={stepProgress} />
          <HelplineButton />
        </View>
      }
      {...screenProps}
    />
  );
}

const styles = StyleSheet.create({
  top: { alignItems: "center", flexDirection: "row", gap: space.md, paddingBottom: space.xs },
});

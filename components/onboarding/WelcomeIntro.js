import Lock from "lucide-react-native/icons/lock";
import MapIcon from "lucide-react-native/icons/map";
import Wind from "lucide-react-native/icons/wind";
import { StyleSheet, View } from "react-native";
import { t } from "../../locales";
import { space } from "../../src/design";
import { IconCard, Mark, Text } from "../ui";

const PROMISES = { help: Wind, plan: MapIcon, privacy: Lock };

export function WelcomeIntro() {
  return (
    <View style={styles.intro}>
      <Mark size={72} />
      <Text style={styles.name} tone="sage" variant="eyebrow">
        {t("common.appName")}
      </Text>
      <Text heading={1} variant="display">
        {t("onboarding.title")}
      </Text>
      <Text style={styles.lead} tone="secondary">
        {t("onboarding.intro")}
      </Text>
      {Object.entries(PROMISES).map(([name, icon]) => (
        <IconCard icon={icon} key={name} {...t(`onboarding.promises.${name}`)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { flexGrow: 1, gap: space.md, justifyContent: "center" },
  lead: { marginBottom: space.lg },
  name: { marginTop: space.md },
});

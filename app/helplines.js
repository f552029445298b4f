import { useLocalSearchParams } from "expo-router";
import { HelplineCard } from "../components/helplines";
import { PageHeader, Screen, Text } from "../components/ui";
import { useHelplines } from "../hooks/useHelplines";
import { t } from "../locales";

export default function HelplinesScreen() {
  const { need } = useLocalSearchParams();
  const helplines = useHelplines();
  return (
    <Screen>
      <PageHeader back subtitle={t("helplines.subtitle")} title={t("helplines.title")} />
      <HelplineCard need={need} {...helplines} />
      <Text tone="faint" variant="label">
        {t("helplines.notice")}
      </Text>
    </Screen>
  );
}

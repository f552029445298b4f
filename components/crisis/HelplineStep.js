import { t } from "../../locales";
import { HelplineCard } from "../helplines";
import { PageHeader, Text } from "../ui";
import { CrisisLayout } from "./CrisisLayout";

export function HelplineStep({ layout, helplines }) {
  return (
    <CrisisLayout {...layout}>
      <PageHeader {...t("crisis.helplines")} />
      <HelplineCard need="quit" {...helplines} />
      <Text tone="faint" variant="label">
        {t("helplines.notice")}
      </Text>
    </CrisisLayout>
  );
}

import { Redirect } from "expo-router";
import { Score, TriggerChart } from "../components/test";
import { ActionButton, Block, Card, Divider, Loading, PageHeader, Screen } from "../components/ui";
import { useResult } from "../hooks/useResult";
import { t } from "../locales";

export default function ResultScreen() {
  const { chart, result, save } = useResult();
  if (!result) return <Redirect href="/test" />;
  return (
    <Screen footer={<ActionButton action={save} disabled={!chart} label={t("test.result.save")} />}>
      <PageHeader back eyebrow={t("test.result.eyebrow")} title={t("test.result.title")} />
      <Divider />
      <Score {...result} />
      <Divider />
      <Block title={t("test.result.triggers")}>
        {chart ? (
          <TriggerChart {...chart} />
        ) : (
          <Card>
            <Loading label={t("test.result.charting")} />
          </Card>
        )}
      </Block>
    </Screen>
  );
}

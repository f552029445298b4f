import { Redirect } from "expo-router";
import { Score, TriggerChart } from "../components/test";
import { ActionButton, Block, Card, Divider, Loading, PageHeader, Screen } from "../components/ui";
import { useResult } from "../hooks/useResult";
import { t } from "../locales";

export default function ResultScreen() {
  const { chart, isRetake, result, save } = useResult();
  if (!result) return <Redirect href="/test" />;
  const labels = t(isRetake ? "test.result.retake" : "test.result");
  return (
    <Screen footer={<ActionButton action={save} disabled={!chart} label={labels.save} />}>
      <PageHeader back eyebrow={t("test.result.eyebrow")} title={labels.title} />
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

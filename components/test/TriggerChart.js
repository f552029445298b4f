import { t } from "../../locales";
import { formatPercent } from "../../utils/format";
import { BarChart, Card, Text } from "../ui";

/** A result's bars, and the sentence that goes with them. */
export function TriggerChart({ aiSummary, triggers }) {
  const bars = triggers.map(({ name, weight }) => ({
    fill: weight,
    label: t(`triggers.${name}.name`),
    value: formatPercent(weight),
  }));
  const list = bars.map(({ label, value }) => `${label} ${value}`).join(", ");
  const [first, second] = triggers.map(({ name }) => t(`triggers.${name}.noun`));

  return (
    <>
      <Card>
        <BarChart bars={bars} spoken={t("test.result.chartSpoken", { list })} />
        <Text tone="faint" variant="label">
          {t(aiSummary ? "test.result.byModel" : "test.result.byRules")}
        </Text>
      </Card>
      {aiSummary || second ? (
        <Text tone="secondary">
          {aiSummary ?? t("test.result.localSummary", { first, second })}
        </Text>
      ) : null}
    </>
  );
}

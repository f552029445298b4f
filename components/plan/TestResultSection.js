import { router } from "expo-router";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import { t } from "../../locales";
import { formatDate } from "../../utils/format";
import { Score, TriggerChart } from "../test";
import { Block, Button, Divider, IconCard, Text } from "../ui";

export function TestResultSection({ latestResult, previousResult }) {
  if (!latestResult) {
    return (
      <Block title={t("plan.test.title")}>
        <IconCard icon={ClipboardList} onPress={openTest} {...t("plan.test.empty")} />
      </Block>
    );
  }
  return (
    <>
      <Block title={t("test.result.triggers")}>
        <TriggerChart {...latestResult} />
      </Block>
      <Block title={t("plan.test.title")}>
        <Divider />
        <Score {...latestResult} />
        <Divider />
        <Text tone="secondary">{describeResult(latestResult, previousResult)}</Text>
        <Button label={t("plan.test.retake")} onPress={openTest} variant="outline" />
      </Block>
    </>
  );
}

function describeResult(latestResult, previousResult) {
  if (!previousResult) {
    return t("plan.test.takenOn", { day: formatDate(latestResult.createdAt, "date") });
  }
  const change = latestResult.score - previousResult.score;
  const day = formatDate(previousResult.createdAt, "date");
  if (change === 0) return t("plan.test.unchanged", { day });
  return t(change < 0 ? "plan.test.decreased" : "plan.test.increased", {
    count: Math.abs(change),
    day,
    score: previousResult.score,
  });
}

function openTest() {
  router.navigate("/test");
}

import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { t } from "../../locales";
import { Card, Text } from "../ui";

/** Shows and announces the plan for `trigger`: `savedAction`, or a suggestion if there is none. */
export function IfThenPlan({ savedAction, trigger }) {
  const { cue, suggestion } = t(`triggers.${trigger}`);
  const sentence = `${t("plan.ifThen.condition", { cue })} ${savedAction ?? suggestion}`;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(sentence);
  }, [sentence]);

  return (
    <Card accessible soft>
      <Text tone="sage" variant="eyebrow">
        {t(savedAction ? "crisis.distractions.savedPlan" : "crisis.distractions.suggestedPlan")}
      </Text>
      <Text variant="section">{sentence}</Text>
    </Card>
  );
}

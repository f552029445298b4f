import { TRIGGERS } from "@leeward/rules/choices";
import { listPlannedTriggers } from "@leeward/rules/plan";
import { router } from "expo-router";
import { t } from "../../locales";
import { Block, Chip, OptionGroup, Text } from "../ui";
import { IfThenCard } from "./IfThenCard";

export function IfThenList({ chartTriggers, ifThen }) {
  const plannedTriggers = listPlannedTriggers(chartTriggers, ifThen);
  const otherTriggers = TRIGGERS.filter((trigger) => !plannedTriggers.includes(trigger));
  return (
    <Block title={t("plan.ifThen.title")}>
      <Text tone="secondary">{t("plan.ifThen.intro")}</Text>
      {plannedTriggers.map((trigger) => (
        <IfThenCard
          key={trigger}
          onPress={() => openEditor(trigger)}
          savedText={ifThen[trigger]}
          trigger={trigger}
        />
      ))}
      {otherTriggers.length > 0 ? (
        <>
          <Text heading={3} tone="secondary" variant="labelStrong">
            {t("plan.ifThen.add")}
          </Text>
          <OptionGroup label={t("plan.ifThen.add")} multiple wrap>
            {otherTriggers.map((trigger) => (
              <Chip
                key={trigger}
                label={t(`triggers.${trigger}.name`)}
                onPress={() => openEditor(trigger)}
                role="button"
              />
            ))}
          </OptionGroup>
        </>
      ) : null}
    </Block>
  );
}

function openEditor(trigger) {
  router.navigate(`/plan/if-then/${trigger}`);
}

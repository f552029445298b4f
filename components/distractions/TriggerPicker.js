import { useState } from "react";
import { t } from "../../locales";
import { Block, Card, Chip, OptionGroup, Text } from "../ui";

const COLLAPSED_CHIP_COUNT = 3;

/** An optional choice of `trigger`, with its entry in `ifThen` or else a suggested plan. */
export function TriggerPicker({ ifThen, onSelect, trigger, triggerNames }) {
  const [isExpanded, setIsExpanded] = useState(
    triggerNames.indexOf(trigger) >= COLLAPSED_CHIP_COUNT,
  );
  const visibleNames = isExpanded ? triggerNames : triggerNames.slice(0, COLLAPSED_CHIP_COUNT);
  const savedAction = ifThen[trigger];
  return (
    <Block
      action={
        <Text tone="faint" variant="label">
          {t("crisis.distractions.optional")}
        </Text>
      }
      title={t("crisis.distractions.trigger")}
    >
      <OptionGroup label={t("crisis.distractions.trigger")} wrap>
        {visibleNames.map((name) => (
          <Chip
            key={name}
            label={t(`triggers.${name}.name`)}
            onPress={() => onSelect(name === trigger ? null : name)}
            selected={name === trigger}
          />
        ))}
        {isExpanded ? null : (
          <Chip
            label={t("crisis.distractions.moreTriggers")}
            onPress={() => setIsExpanded(true)}
            role="button"
          />
        )}
      </OptionGroup>
      {trigger ? (
        <Card accessible role="status" soft>
          <Text tone="sage" variant="eyebrow">
            {t(savedAction ? "crisis.distractions.savedPlan" : "crisis.distractions.suggestedPlan")}
          </Text>
          <Text variant="section">
            {t("crisis.distractions.ifThen", {
              action: savedAction ?? t(`triggers.${trigger}.suggestion`),
              cue: t(`triggers.${trigger}.cue`),
            })}
          </Text>
        </Card>
      ) : null}
    </Block>
  );
}

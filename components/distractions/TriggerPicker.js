import { useState } from "react";
import { t } from "../../locales";
import { Block, Chip, OptionGroup, Text } from "../ui";
import { IfThenPlan } from "./IfThenPlan";

const COLLAPSED_CHIP_COUNT = 3;

/** An optional choice of `trigger`, followed by its plan from `ifThen`. */
export function TriggerPicker({ ifThen, onSelect, trigger, triggerNames }) {
  const [isExpanded, setIsExpanded] = useState(
    triggerNames.indexOf(trigger) >= COLLAPSED_CHIP_COUNT,
  );
  const visibleNames = isExpanded ? triggerNames : triggerNames.slice(0, COLLAPSED_CHIP_COUNT);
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
      {trigger ? <IfThenPlan savedAction={ifThen[trigger]} trigger={trigger} /> : null}
    </Block>
  );
}

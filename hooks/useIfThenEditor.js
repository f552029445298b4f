import { TEXT_LIMITS } from "@leeward/rules/limits";
import { t } from "../locales";
import { useSynced } from "../state/synced";
import { usePlanEditor } from "./usePlanEditor";
import { useTextField } from "./useTextField";

export function useIfThenEditor(trigger) {
  const savedText = useSynced("plan").ifThen[trigger];
  const field = useTextField(
    savedText ?? t(`triggers.${trigger}.suggestion`),
    TEXT_LIMITS.ifThenPlan,
  );
  const editor = usePlanEditor({
    getChanges: () => (field.validate() ? { ifThen: { [trigger]: field.value } } : null),
    isDirty: field.isDirty,
    removalChanges: { ifThen: { [trigger]: null } },
  });
  return { editor, fieldProps: field.fieldProps, isRemovable: Boolean(savedText) };
}

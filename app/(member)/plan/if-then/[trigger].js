import { TRIGGERS } from "@leeward/rules/choices";
import { Redirect, useLocalSearchParams } from "expo-router";
import { PlanEditor } from "../../../../components/plan";
import { Field } from "../../../../components/ui";
import { useIfThenEditor } from "../../../../hooks/useIfThenEditor";
import { t } from "../../../../locales";

export default function IfThenScreen() {
  const { trigger } = useLocalSearchParams();
  if (!TRIGGERS.includes(trigger)) return <Redirect href="/journey?view=plan" />;
  return <IfThenContainer key={trigger} trigger={trigger} />;
}

function IfThenContainer({ trigger }) {
  const { editor, fieldProps, isRemovable } = useIfThenEditor(trigger);
  const { cue, name } = t(`triggers.${trigger}`);
  return (
    <PlanEditor
      editor={editor}
      removalLabels={isRemovable ? t("plan.ifThen.removal") : null}
      subtitle={t("plan.ifThen.hint")}
      title={name}
    >
      <Field
        autoCapitalize="none"
        enterKeyHint="done"
        label={t("plan.ifThen.condition", { cue })}
        multiline
        submitBehavior="blurAndSubmit"
        {...fieldProps}
      />
    </PlanEditor>
  );
}

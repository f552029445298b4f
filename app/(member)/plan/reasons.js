import { PlanEditor, ReasonsForm } from "../../../components/plan";
import { useReasonsEditor } from "../../../hooks/useReasonsEditor";
import { t } from "../../../locales";

export default function ReasonsScreen() {
  const { editor, ...formProps } = useReasonsEditor();
  return (
    <PlanEditor editor={editor} subtitle={t("plan.reasons.intro")} title={t("plan.reasons.title")}>
      <ReasonsForm {...formProps} />
    </PlanEditor>
  );
}

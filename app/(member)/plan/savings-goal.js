import { PlanEditor, SavingsGoalForm } from "../../../components/plan";
import { useSavingsGoalEditor } from "../../../hooks/useSavingsGoalEditor";
import { t } from "../../../locales";

export default function SavingsGoalScreen() {
  const { editor, isRemovable, ...formProps } = useSavingsGoalEditor();
  return (
    <PlanEditor
      editor={editor}
      removalLabels={isRemovable ? t("progress.goal.removal") : null}
      subtitle={t("progress.goal.intro")}
      title={t("progress.goal.title")}
    >
      <SavingsGoalForm {...formProps} />
    </PlanEditor>
  );
}

import { CostFields } from "../../../components/quit";
import { EditPage } from "../../../components/settings";
import { useCostForm } from "../../../hooks/useProfileForms";
import { t } from "../../../locales";

export default function CostScreen() {
  const { cost, currency, editor, setCurrency } = useCostForm();
  return (
    <EditPage editor={editor} subtitle={t("settings.cost.subtitle")} title={t("quit.cost")}>
      <CostFields cost={cost} currency={currency} onCurrencyChange={setCurrency} />
    </EditPage>
  );
}

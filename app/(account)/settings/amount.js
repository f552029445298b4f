import { UnitsField } from "../../../components/quit";
import { EditPage } from "../../../components/settings";
import { useAmountForm } from "../../../hooks/useProfileForms";
import { t } from "../../../locales";

export default function DailyAmountScreen() {
  const { editor, products, units } = useAmountForm();
  return (
    <EditPage
      editor={editor}
      subtitle={t("settings.amount.subtitle")}
      title={t("settings.amount.title")}
    >
      <UnitsField products={products} units={units} />
    </EditPage>
  );
}

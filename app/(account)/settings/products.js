import { PRODUCTS } from "@leeward/rules/choices";
import { EditPage } from "../../../components/settings";
import { ErrorText, Option, OptionGroup } from "../../../components/ui";
import { useProductsForm } from "../../../hooks/useProfileForms";
import { t } from "../../../locales";

export default function ProductsScreen() {
  const { editor, error, products, toggleProduct } = useProductsForm();
  return (
    <EditPage
      editor={editor}
      subtitle={t("settings.products.subtitle")}
      title={t("settings.products.title")}
    >
      <OptionGroup label={t("settings.products.title")} multiple>
        {PRODUCTS.map((product) => (
          <Option
            key={product}
            label={t(`settings.products.names.${product}`)}
            multiple
            onPress={() => toggleProduct(product)}
            selected={products.includes(product)}
          />
        ))}
      </OptionGroup>
      <ErrorText>{error}</ErrorText>
    </EditPage>
  );
}

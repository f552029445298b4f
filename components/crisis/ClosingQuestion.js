import { t } from "../../locales";
import { tForProducts } from "../../utils/productWords";
import { Button, ErrorText, Sheet, Text } from "../ui";

export function ClosingQuestion({ answer, onClose, onSkip, products }) {
  const smokesAndVapes = products.length > 1 && products.includes("vape");
  const title = smokesAndVapes
    ? t("crisis.question.titleWithVape")
    : tForProducts("crisis.question.title", products);
  return (
    <Sheet onClose={onClose} title={title}>
      <Text tone="secondary">{t("crisis.question.body")}</Text>
      <ErrorText>{answer.error}</ErrorText>
      <Button
        label={t("crisis.question.no")}
        onPress={() => answer.run("resisted")}
        variant="sage"
      />
      <Button
        label={t("crisis.question.yes")}
        onPress={() => answer.run("slipped")}
        variant="outline"
      />
      <Button label={t("crisis.question.skip")} onPress={onSkip} variant="quiet" />
    </Sheet>
  );
}

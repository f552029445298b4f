import { inhalesSmoke } from "@leeward/rules/choices";
import { t } from "../../locales";
import { tForProducts } from "../../utils/productWords";
import { Button, ErrorText, Sheet, Text } from "../ui";

export function ClosingQuestion({ answer, onClose, onSkip, products }) {
  return (
    <Sheet onClose={onClose} title={getQuestion(products)}>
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

function getQuestion(products) {
  if (products.length > 1 && products.includes("vape")) {
    return t(`crisis.question.titleWithVape.${inhalesSmoke(products) ? "smoke" : "noSmoke"}`);
  }
  return tForProducts("crisis.question.title", products);
}

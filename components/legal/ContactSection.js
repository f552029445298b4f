import { t } from "../../locales";
import { Block, Text } from "../ui";

export function ContactSection({ email }) {
  return (
    <Block title={t("legal.contact.title")}>
      <Text tone="secondary">{t("legal.contact.body")}</Text>
      <Text selectable variant="bodyStrong">
        {email}
      </Text>
    </Block>
  );
}

import { t } from "../../locales";
import { PageHeader, Row, RowGroup, Text } from "../ui";

export function CommunityRules({ contactEmail }) {
  return (
    <>
      <PageHeader
        back
        subtitle={t("community.rules.subtitle")}
        title={t("community.rules.title")}
      />
      <RowGroup note={t("community.rules.enforcement")}>
        {t("community.rules.list").map((rule) => (
          <Row key={rule.label} {...rule} />
        ))}
      </RowGroup>
      {contactEmail ? (
        <Text selectable tone="faint" variant="label">
          {t("community.rules.contact", { email: contactEmail })}
        </Text>
      ) : null}
    </>
  );
}

import { t } from "../../locales";
import { Block, Card, PageHeader, Screen, Text } from "../ui";

/** `page` is a key of locales/en/legal.js. `children` follow its sections. */
export function LegalPage({ children, footer, page }) {
  const { sections, summary, title } = t(`legal.${page}`);
  return (
    <Screen footer={footer}>
      <PageHeader back title={title} />
      <Card soft>
        <Text variant="bodyStrong">{summary}</Text>
      </Card>
      {sections.map((section) => (
        <Block key={section.title} title={section.title}>
          <Text tone="secondary">{section.body}</Text>
        </Block>
      ))}
      {children}
    </Screen>
  );
}

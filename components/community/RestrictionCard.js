import { t } from "../../locales";
import { formatDate } from "../../utils/format";
import { Button, Card, Inline, Text } from "../ui";

/** A block or a bar. `restriction` identifies its author only by an excerpt of one post. */
export function RestrictionCard({ disabled, onRemove, removeLabel, restriction }) {
  const { author, createdAt, excerpt } = restriction;
  return (
    <Card role="article">
      {author ? <Text variant="bodyStrong">{author}</Text> : null}
      <Text tone="secondary">{excerpt || t("community.missingExcerpt")}</Text>
      <Inline spread>
        <Text tone="faint" variant="label">
          {t("community.restrictedSince", { date: formatDate(createdAt, "date") })}
        </Text>
        <Button
          compact
          disabled={disabled}
          label={removeLabel}
          onPress={onRemove}
          variant="outline"
        />
      </Inline>
    </Card>
  );
}

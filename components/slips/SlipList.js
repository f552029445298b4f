import { t } from "../../locales";
import { Block, Button, Text } from "../ui";
import { SlipItem } from "./SlipItem";

export function SlipList({ onDelete, onShowMore, slips }) {
  return (
    <Block title={t("slips.list.title")}>
      {slips.length === 0 ? <Text tone="secondary">{t("slips.list.empty")}</Text> : null}
      {slips.map((slip) => (
        <SlipItem key={slip.id} onDelete={onDelete} slip={slip} />
      ))}
      {onShowMore ? (
        <Button label={t("slips.list.showMore")} onPress={onShowMore} variant="quiet" />
      ) : null}
    </Block>
  );
}

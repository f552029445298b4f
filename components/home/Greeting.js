import { memo } from "react";
import { t } from "../../locales";
import { formatDate } from "../../utils/format";
import { Mark, PageHeader } from "../ui";

export const Greeting = memo(function Greeting({ partOfDay, today }) {
  return (
    <PageHeader
      action={<Mark size={36} />}
      subtitle={formatDate(today, "weekdayDay")}
      title={t(`home.greetings.${partOfDay}`)}
    />
  );
});

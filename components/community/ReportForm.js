import { REPORT_REASONS } from "@leeward/rules/choices";
import { useState } from "react";
import { t } from "../../locales";
import { Button, ErrorText, Option, OptionGroup } from "../ui";

export function ReportForm({ report }) {
  const [selectedReason, setSelectedReason] = useState(null);
  return (
    <>
      <OptionGroup label={t("community.menu.reportTitle")}>
        {REPORT_REASONS.map((reason) => (
          <Option
            key={reason}
            label={t(`community.reportReasons.${reason}`)}
            onPress={() => setSelectedReason(reason)}
            selected={reason === selectedReason}
          />
        ))}
      </OptionGroup>
      <ErrorText>{report.error}</ErrorText>
      <Button
        busy={report.busy}
        disabled={!selectedReason}
        label={t("community.menu.sendReport")}
        onPress={() => report.run(selectedReason)}
      />
    </>
  );
}

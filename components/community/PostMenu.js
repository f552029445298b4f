import { router } from "expo-router";
import { t } from "../../locales";
import { Confirm, Row, RowGroup, Sheet, Text } from "../ui";
import { ReportForm } from "./ReportForm";

/** Delete, or report and then block. Its props come from usePostMenu. */
export function PostMenu({ onClose, onStepChange, post, remove, report, step }) {
  if (!post) return null;

  function openRules() {
    onClose();
    router.navigate("/community-rules");
  }

  return (
    <Sheet onClose={onClose} title={t(`community.menu.${step}Title`)}>
      {step === "options" ? (
        <RowGroup>
          <Row label={t("community.menu.report")} onPress={() => onStepChange("report")} />
          <Row label={t("community.menu.block")} onPress={() => onStepChange("block")} />
          <Row label={t("community.rules.title")} onPress={openRules} />
        </RowGroup>
      ) : null}
      {step === "report" ? <ReportForm report={report} /> : null}
      {step === "reported" ? <Text>{t("community.menu.reportedBody")}</Text> : null}
      {step === "reported" || step === "block" ? (
        <Confirm
          action={remove}
          body={t(post.anonymous ? "community.menu.blockAnonymous" : "community.menu.blockNamed")}
          cancelLabel={step === "reported" ? t("common.done") : null}
          label={t("community.menu.block")}
          onCancel={onClose}
        />
      ) : null}
      {step === "delete" ? (
        <Confirm
          action={remove}
          body={t("community.menu.deleteBody")}
          danger
          label={t("common.delete")}
          onCancel={onClose}
        />
      ) : null}
    </Sheet>
  );
}

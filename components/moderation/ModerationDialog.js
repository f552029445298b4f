import { useState } from "react";
import { t } from "../../locales";
import { Confirm, Sheet, Text } from "../ui";
import { ReasonForm } from "./ReasonForm";

/** Confirms `action` ("reject", "remove" or "bar") on `item`. Renders nothing without an `item`. */
export function ModerationDialog({ action, item, onClose, submit }) {
  // By item id, so that a typed reason survives closing the dialog to reread the post.
  const [customReasons, setCustomReasons] = useState({});
  if (!item) return null;

  return (
    <Sheet onClose={onClose} title={t(`moderation.dialogTitles.${action}`)}>
      <Text numberOfLines={2} tone="faint" variant="label">
        {item.text}
      </Text>
      {action === "bar" ? (
        <Confirm
          action={submit}
          body={t("moderation.barBody")}
          danger
          label={t("moderation.actions.bar")}
          onCancel={onClose}
        />
      ) : (
        <ReasonForm
          customReason={customReasons[item.id] ?? ""}
          onCustomReasonChange={(text) => setCustomReasons({ ...customReasons, [item.id]: text })}
          submit={submit}
          submitLabel={t(`moderation.actions.${action}`)}
        />
      )}
    </Sheet>
  );
}

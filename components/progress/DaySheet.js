import Trash from "lucide-react-native/icons/trash";
import { t } from "../../locales";
import { formatDate } from "../../utils/format";
import { Confirm, IconButton, Row, RowGroup, Sheet, Text } from "../ui";

/** Lists the entries of `summary`, or asks for confirmation while `deletion.dialog` is set. */
export function DaySheet({ deletion: { dialog, openDialog }, onClose, summary }) {
  if (dialog) {
    const { body, title } = t(`progress.day.deletion.${dialog.target.kind}`);
    return (
      <Sheet onClose={dialog.onCancel} title={title}>
        <Confirm body={body} danger label={t("common.delete")} {...dialog} />
      </Sheet>
    );
  }

  const entries = listEntries(summary);
  return (
    <Sheet onClose={onClose} title={formatDate(summary.day, "weekdayDay")}>
      <Text tone="secondary">{t(`progress.day.statuses.${summary.status}`)}</Text>
      {entries.length === 0 ? (
        <Text tone="faint">{t("progress.day.empty")}</Text>
      ) : (
        <RowGroup>
          {entries.map(({ detail, id, kind, label }) => (
            <Row
              detail={detail}
              key={`${kind}:${id}`}
              label={label}
              trailing={
                <IconButton
                  icon={Trash}
                  label={t("progress.day.deleteLabel", { detail, label })}
                  onPress={() => openDialog({ id, kind })}
                  variant="plain"
                />
              }
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}

function listEntries({ checkIn, crisisSessions, slips }) {
  const timedEntries = [...crisisSessions.map(createCrisisEntry), ...slips.map(createSlipEntry)];
  timedEntries.sort((first, second) => first.time - second.time);
  return checkIn ? [createCheckInEntry(checkIn), ...timedEntries] : timedEntries;
}

function createCheckInEntry({ craving, date, mood }) {
  return {
    detail: joinDetails(
      mood && t("progress.day.moodScore", { score: mood }),
      craving && t("progress.day.cravingScore", { score: craving }),
    ),
    id: date,
    kind: "checkIn",
    label: t("progress.calendar.markers.checkIn"),
  };
}

function createCrisisEntry({ id, outcome, startedAt, trigger }) {
  return {
    detail: joinDetails(formatDate(startedAt, "time"), trigger && t(`triggers.${trigger}.name`)),
    id,
    kind: "crisis",
    label: t(outcome === "resisted" ? "progress.day.resistedCraving" : "progress.day.craving"),
    time: Date.parse(startedAt),
  };
}

function createSlipEntry({ at, id, note }) {
  return {
    detail: joinDetails(formatDate(at, "time"), note),
    id,
    kind: "slip",
    label: t("progress.calendar.markers.slip"),
    time: Date.parse(at),
  };
}

function joinDetails(...parts) {
  return parts.filter(Boolean).join(" · ");
}

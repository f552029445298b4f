import Ban from "lucide-react-native/icons/ban";
import EyeOff from "lucide-react-native/icons/eye-off";
import Flag from "lucide-react-native/icons/flag";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet } from "react-native";
import { t } from "../../locales";
import { Byline, ParentQuote } from "../community";
import { Button, Card, IconButton, Inline, Pill, Text } from "../ui";

export function QueueCard({ disabled, item, now, onDecide, onOpenDialog }) {
  const acceptAction = item.status === "approved" ? "dismiss" : "approve";
  const declineAction = item.wasPublished ? "remove" : "reject";
  const flags = getFlags(item);
  return (
    <Card role="article">
      <Byline now={now} post={item}>
        {item.authorBarred ? null : (
          <IconButton
            icon={Ban}
            label={t("moderation.actions.bar")}
            onPress={() => onOpenDialog(item, "bar")}
            variant="plain"
          />
        )}
      </Byline>
      {item.parent ? <ParentQuote post={item.parent} /> : null}
      <Text selectable>{item.text}</Text>
      {flags.length > 0 ? (
        <Inline>
          {flags.map((flag) => (
            <Pill key={flag.label} tone="secondary" {...flag} />
          ))}
        </Inline>
      ) : null}
      <Inline>
        <Button
          compact
          disabled={disabled}
          label={t(`moderation.actions.${acceptAction}`)}
          onPress={() => onDecide(item, acceptAction)}
          style={styles.decision}
        />
        <Button
          compact
          disabled={disabled}
          label={t(`moderation.actions.${declineAction}`)}
          onPress={() => onOpenDialog(item, declineAction)}
          style={styles.decision}
          variant="outline"
        />
      </Inline>
    </Card>
  );
}

function getFlags({ atRisk, authorBarred, reports, status, wasPublished }) {
  return [
    atRisk && { icon: TriangleAlert, label: t("moderation.flags.atRisk"), tone: "danger" },
    wasPublished && status === "pending" && { icon: EyeOff, label: t("moderation.flags.hidden") },
    authorBarred && { icon: Ban, label: t("moderation.flags.barred") },
    ...reports.map(({ count, reason }) => ({
      icon: Flag,
      label: t("moderation.labelWithCount", {
        count,
        label: t(`community.reportReasons.${reason}`),
      }),
      tone: "warning",
    })),
  ].filter(Boolean);
}

const styles = StyleSheet.create({ decision: { flexGrow: 1 } });

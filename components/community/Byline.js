import { DAY_MINUTES, MINUTE_MS } from "@leeward/rules/time";
import Leaf from "lucide-react-native/icons/leaf";
import User from "lucide-react-native/icons/user";
import { StyleSheet, View } from "react-native";
import { t } from "../../locales";
import { space, TOUCH_TARGET } from "../../src/design";
import { formatDate } from "../../utils/format";
import { IconTile, Inline, Text } from "../ui";

/** The author and age of `post`. `children` are rendered at the end of the row. */
export function Byline({ children, now, post }) {
  return (
    <View style={styles.row}>
      <IconTile icon={post.anonymous ? Leaf : User} round size={32} />
      <Inline style={styles.details}>
        <Text style={styles.author} variant="bodyStrong">
          {post.author}
        </Text>
        <Text tone="faint" variant="label">
          {formatAge(post.createdAt, now)}
        </Text>
      </Inline>
      <View style={styles.action}>{children}</View>
    </View>
  );
}

function formatAge(createdAt, now) {
  const minutes = Math.floor((now - Date.parse(createdAt)) / MINUTE_MS);
  const days = Math.floor(minutes / DAY_MINUTES);
  if (minutes < 1) return t("community.justNow");
  if (minutes < 60) return t("common.duration.minutes", { count: minutes });
  if (days < 1) return t("common.duration.hours", { count: Math.floor(minutes / 60) });
  if (days < 7) return t("common.duration.days", { count: days });
  return formatDate(createdAt, days < 300 ? "shortDay" : "date");
}

const styles = StyleSheet.create({
  action: { marginRight: -space.sm },
  author: { flexShrink: 1 },
  details: { flex: 1, rowGap: 0 },
  row: { alignItems: "center", flexDirection: "row", gap: space.md, minHeight: TOUCH_TARGET },
});

import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Lock from "lucide-react-native/icons/lock";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useStyles } from "../../context/ThemeContext";
import { t } from "../../locales";
import { radius, space } from "../../src/design";
import { Icon, Meter, Text, Touchable } from "../ui";

const MARKER_SIZE = 36;

/** Memoized: `fill` is null except for the next milestone, so most rows skip the minute tick. */
export const MilestoneRow = memo(function MilestoneRow({
  detail,
  fill,
  id,
  isLast,
  title,
  unlocked,
}) {
  const styles = useStyles(buildStyles);
  const Container = unlocked ? Touchable : View;
  const containerProps = unlocked
    ? { onPress: () => router.navigate(`/milestone/${id}`) }
    : {
        accessible: true,
        "aria-label": t("journey.health.lockedLabel", { detail, title }),
        role: "group",
      };

  return (
    <View role="listitem">
      <Container style={styles.row} {...containerProps}>
        <View style={styles.markerColumn}>
          <View style={[styles.marker, unlocked && styles.markerUnlocked]}>
            <Icon glyph={unlocked ? Check : Lock} size={17} tone={unlocked ? "sage" : "faint"} />
          </View>
          {isLast ? null : <View style={[styles.line, unlocked && styles.lineUnlocked]} />}
        </View>
        <View style={styles.content}>
          <Text tone={unlocked ? "text" : "secondary"} variant="cardTitle">
            {title}
          </Text>
          <Text tone="faint" variant="label">
            {detail}
          </Text>
          {fill === null ? null : <Meter fill={fill} style={styles.meter} />}
        </View>
        {unlocked ? (
          <View style={styles.chevron}>
            <Icon glyph={ChevronRight} size={18} tone="faint" />
          </View>
        ) : null}
      </Container>
    </View>
  );
});

function buildStyles(colors) {
  return StyleSheet.create({
    chevron: { height: MARKER_SIZE, justifyContent: "center" },
    content: { flex: 1, paddingBottom: space.xl + space.xs },
    line: { backgroundColor: colors.track, flex: 1, width: 2 },
    lineUnlocked: { backgroundColor: colors.sage },
    marker: {
      alignItems: "center",
      backgroundColor: colors.card,
      borderRadius: radius.pill,
      height: MARKER_SIZE,
      justifyContent: "center",
      width: MARKER_SIZE,
    },
    markerColumn: { alignItems: "center" },
    markerUnlocked: { backgroundColor: colors.sageSoft },
    meter: { marginTop: space.sm },
    row: { flexDirection: "row", gap: space.md },
  });
}

import { StyleSheet, View } from "react-native";
import { t } from "../../locales";
import { space } from "../../src/design";
import { formatDate, formatDuration } from "../../utils/format";
import { milestoneWords } from "../../utils/milestoneWords";
import { Notice, Text } from "../ui";
import { MilestoneRow } from "./MilestoneRow";

/** `startsAt` is the quit date while it is in the future, and null afterwards. */
export function MilestoneTimeline({ milestones, products, startsAt }) {
  const nextIndex = startsAt ? -1 : milestones.findIndex(({ unlocked }) => !unlocked);
  return (
    <>
      {startsAt ? (
        <Notice body={t("journey.health.startsOn", { day: formatDate(startsAt, "weekdayDay") })} />
      ) : null}
      <View role="list" style={styles.list}>
        {milestones.map(({ fill, id, minutesLeft, unlocked }, index) => {
          const { time, title } = milestoneWords(id, products);
          return (
            <MilestoneRow
              detail={
                unlocked
                  ? time
                  : t("home.milestone.toGo", { left: formatDuration(minutesLeft), time })
              }
              fill={index === nextIndex ? fill : null}
              id={id}
              isLast={index === milestones.length - 1}
              key={id}
              title={title}
              unlocked={unlocked}
            />
          );
        })}
      </View>
      <Text tone="faint" variant="label">
        {t("journey.health.disclaimer")}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ list: { marginTop: space.sm } });

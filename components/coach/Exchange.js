import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../src/design";
import { Text } from "../ui";
import { Bubble } from "./Bubble";
import { ExchangeStatus } from "./ExchangeStatus";
import { LiveBubble } from "./LiveBubble";
import { UrgentLines } from "./UrgentLines";

/** One row of the thread: a message, its reply, and the helpline card if `helplines` is given. */
export const Exchange = memo(function Exchange({
  dayLabel,
  exchange,
  helplines,
  liveTextStore,
  ...status
}) {
  const { crisis, reply, text } = exchange;
  return (
    <View style={styles.exchange}>
      {dayLabel ? (
        <Text centered tone="faint" variant="label">
          {dayLabel}
        </Text>
      ) : null}
      <Bubble speaker="user" text={text} />
      {liveTextStore ? (
        <LiveBubble textStore={liveTextStore} />
      ) : (
        <>
          {reply ? <Bubble speaker="coach" text={reply} /> : null}
          <ExchangeStatus exchange={exchange} {...status} />
        </>
      )}
      {helplines ? <UrgentLines need={crisis} unanswered={!reply} {...helplines} /> : null}
    </View>
  );
});

const styles = StyleSheet.create({ exchange: { gap: space.md, paddingTop: space.md } });

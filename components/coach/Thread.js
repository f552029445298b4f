import { localDayOf } from "@leeward/rules/days";
import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { t } from "../../locales";
import { space } from "../../src/design";
import { formatDate } from "../../utils/format";
import { Exchange } from "./Exchange";
import { OlderMessages } from "./OlderMessages";
import { useFollowEnd } from "./useFollowEnd";

const FROM_THE_END = { startRenderingFromBottom: true };

export function Thread({
  exchanges,
  helplines,
  liveId,
  liveTextStore,
  notice,
  paging,
  today,
  ...status
}) {
  const followEnd = useFollowEnd(exchanges.at(-1).id);

  function renderExchange({ index, item }) {
    return (
      <Exchange
        dayLabel={labelNewDay(item, exchanges[index - 1], today)}
        exchange={item}
        helplines={item.crisis ? helplines : null}
        liveTextStore={item.id === liveId ? liveTextStore : null}
        {...status}
      />
    );
  }

  return (
    <FlashList
      {...followEnd}
      aria-label={t("coach.thread")}
      contentContainerStyle={styles.content}
      data={exchanges}
      getItemType={({ crisis }) => crisis ?? "plain"}
      keyboardShouldPersistTaps="handled"
      keyExtractor={({ id }) => id}
      ListFooterComponent={<View style={styles.notice}>{notice}</View>}
      ListHeaderComponent={paging ? <OlderMessages paging={paging} /> : null}
      maintainVisibleContentPosition={FROM_THE_END}
      onStartReached={paging?.run}
      renderItem={renderExchange}
      role="region"
      style={styles.list}
      tabIndex={0}
    />
  );
}

function labelNewDay(exchange, previous, today) {
  const day = localDayOf(exchange.createdAt);
  if (previous && localDayOf(previous.createdAt) === day) return null;
  return day === today ? t("common.today") : formatDate(day, "weekdayDay");
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg },
  // Out to the screen's edges, so that the scroll indicator lies beside the bubbles.
  list: { marginHorizontal: -space.lg, marginTop: -space.md },
  notice: { paddingTop: space.sm },
});

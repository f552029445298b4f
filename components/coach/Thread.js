import { localDayOf } from "@leeward/rules/days";
import { FlashList } from "@shopify/flash-list";
import { Keyboard, StyleSheet, View } from "react-native";
import { t } from "../../locales";
import { space } from "../../src/design";
import { formatDate } from "../../utils/format";
import { Exchange } from "./Exchange";
import { OlderMessages } from "./OlderMessages";
import { UrgentLines } from "./UrgentLines";
import { useAutoScroll } from "./useAutoScroll";

const START_AT_BOTTOM = { startRenderingFromBottom: true };

export function Thread({
  exchanges,
  helplines,
  liveId,
  liveTextStore,
  notice,
  paging,
  today,
  ...statusProps
}) {
  const lastExchange = exchanges.at(-1);
  const { listProps, onAnchorLayout } = useAutoScroll(lastExchange.id);

  function renderExchange({ index, item }) {
    return (
      <Exchange
        dayLabel={getDayLabel(item, exchanges[index - 1], today)}
        exchange={item}
        helplines={item.crisis && item !== lastExchange ? helplines : null}
        liveTextStore={item.id === liveId ? liveTextStore : null}
        {...statusProps}
      />
    );
  }

  // The last exchange's helpline card comes after `notice`, which could push it off the screen.
  const footer = (
    <>
      <View style={styles.notice}>{notice}</View>
      <View onLayout={onAnchorLayout} style={lastExchange.crisis && styles.card}>
        {lastExchange.crisis ? (
          <UrgentLines need={lastExchange.crisis} unanswered={!lastExchange.reply} {...helplines} />
        ) : null}
      </View>
    </>
  );

  return (
    <FlashList
      {...listProps}
      aria-label={t("coach.thread")}
      contentContainerStyle={styles.content}
      data={exchanges}
      getItemType={({ crisis }) => crisis ?? "plain"}

      keyboardShouldPersistTaps="handled"
      keyExtractor={({ id }) => id}
      ListFooterComponent={footer}
      ListHeaderComponent={paging ? <OlderMessages paging={paging} /> : null}
      maintainVisibleContentPosition={START_AT_BOTTOM}
      onScrollBeginDrag={Keyboard.dismiss}
      onStartReached={paging?.run}
      renderItem={renderExchange}
      role="region"
      style={styles.list}
      tabIndex={0}
    />
  );
}

function getDayLabel(exchange, previousExchange, today) {
  const day = localDayOf(exchange.createdAt);
  if (previousExchange && localDayOf(previousExchange.createdAt) === day) return null;
  return day === today ? t("common.today") : formatDate(day, "weekdayDay");
}

const styles = StyleSheet.create({
  card: { paddingTop: space.sm },
  content: { paddingHorizontal: space.lg },
  // Out to the screen's edges, so that the scroll indicator lies beside the bubbles.
  list: { marginHorizontal: -space.lg, marginTop: -space.md },
  notice: { paddingTop: space.sm },
});

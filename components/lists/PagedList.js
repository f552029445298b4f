import { FlashList } from "@shopify/flash-list";
import { RefreshControl, StyleSheet, View } from "react-native";
import { useColors } from "../../context/ThemeContext";
import { space } from "../../src/design";
import { FaultState, Loading } from "../ui";

// By default FlashList scrolls past items inserted at the top, which would hide new posts.
const NO_SCROLL_ANCHORING = { disabled: true };

/** A virtualised list with paging and pull to refresh. `list` comes from usePagedList. */
export function PagedList({ emptyState, footer, header, list, renderItem }) {
  const colors = useColors();
  const { error, fetchNextPage, hasNextPage, isFetching, items, nextPageError, refresh } = list;
  const hasError = Boolean(error ?? nextPageError);
  const expectsItems = !hasError && (!items || hasNextPage);

  return (
    <FlashList
      contentContainerStyle={styles.content}
      data={items}
      keyExtractor={(item) => item.id}
      ListEmptyComponent={hasError || expectsItems ? null : <View>{emptyState}</View>}
      ListFooterComponent={
        <View style={styles.section}>
          {expectsItems ? <Loading /> : null}
          {nextPageError ? (
            <FaultState busy={isFetching} fault={nextPageError} onRetry={fetchNextPage} />
          ) : null}
          {footer}
        </View>
      }
      ListHeaderComponent={
        <View style={styles.section}>
          {header}
          {error ? <FaultState busy={isFetching} fault={error} onRetry={refresh.run} /> : null}
        </View>
      }
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      onEndReached={hasNextPage && !isFetching && !hasError ? fetchNextPage : null}
      onEndReachedThreshold={1}
      refreshControl={
        <RefreshControl
          colors={[colors.sage]}
          onRefresh={refresh.run}
          progressBackgroundColor={colors.card}
          refreshing={refresh.busy}
          tintColor={colors.sage}
        />
      }
      renderItem={({ item }) => <View style={styles.section}>{renderItem(item)}</View>}
      showsVerticalScrollIndicator={false}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.xl },
  // Moves the Screen's top padding into the list, so that it scrolls with the header.
  list: { marginTop: -space.xl },
  section: { gap: space.md, paddingBottom: space.md },
});

import { FlashList } from '@shopify/flash-list';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import Button from './Button';
import ListCell from './ListCell';
import QueryView from './QueryView';
import { useContentPadding } from './Screen';
import Skeleton from './Skeleton';
import usePullToRefresh from './usePullToRefresh';

const NO_ITEMS = [];

/**
 * The scrolling body of a Screen with `isScrollable={false}`: a list of `query.data`, with its
 * loading, error and `empty` states, pull to refresh, and paging for a usePagedQuery.
 */
export default function QueryList({
  query,
  header,
  empty,
  skeletonHeights,
  keyExtractor = getItemId,
  renderItem,
  ...props
}) {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const refreshControl = usePullToRefresh(query.refetch);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  // Without the key, a recycled row would carry its state and pending action to another record.
  function renderKeyedItem(row) {
    return <Fragment key={keyExtractor(row.item, row.index)}>{renderItem(row)}</Fragment>;
  }

  const nextPageIndicator = query.isError ? (
    <Button variant="link" label={t('common.loadMore')} onPress={loadNextPage} />
  ) : (
    <Skeleton heights={[76]} />
  );

  return (
    <FlashList
      data={query.data ?? NO_ITEMS}
      keyExtractor={keyExtractor}
      renderItem={renderKeyedItem}
      contentContainerStyle={contentPadding}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={
        <QueryView query={query} skeletonHeights={skeletonHeights}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={
        query.hasNextPage ? <View style={styles.footer}>{nextPageIndicator}</View> : null
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      {...props}
    />
  );
}

function getItemId(item) {
  return String(item.id);
}

function Separator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  separator: { height: spacing.md },
  footer: { paddingTop: spacing.md },
});

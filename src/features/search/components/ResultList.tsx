import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  KIND_DISPLAY,
  PlaceCardSkeleton,
  type PlaceKind,
  type PlaceSummary,
  usePlaceCount,
  usePlaceFilters,
  usePlaceSearch,
} from '@/features/places';
import { Button, ErrorState, Text, TextLink } from '@/shared/components';
import { spacing } from '@/shared/design';
import { formatCount } from '@/shared/format';

import { LocalResultsNotice } from './LocalResultsNotice';
import { NoResults } from './NoResults';
import { ResultCard } from './ResultCard';
import type { SearchOrigin } from '../hooks/useSearchOrigin';

interface ResultListProps {
  kind: PlaceKind;
  queryText: string;
  origin: SearchOrigin;
  onKindChange: (kind: PlaceKind) => void;
}

/** The paged results, with their loading, error and empty states. */
export function ResultList({ kind, queryText, origin, onKindChange }: ResultListProps): ReactNode {
  const listRef = useRef<FlashListRef<PlaceSummary>>(null);
  const [filters] = usePlaceFilters(kind);
  const criteria = { kind, q: queryText, ...filters };
  const search = usePlaceSearch({
    ...criteria,
    lon: origin.position?.[0],
    lat: origin.position?.[1],
  });
  const { data: count } = usePlaceCount(criteria);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [queryText, filters, origin.isUser]);

  if (!search.data) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.statePage}>
        {search.isError ? (
          <ErrorState title="Couldn’t search" error={search.error} onRetry={search.refetch} />
        ) : (
          [0, 1, 2].map((index) => <PlaceCardSkeleton key={index} />)
        )}
      </ScrollView>
    );
  }

  const places = search.data.pages.flatMap(({ results }) => results);
  const hazardKinds = new Map(
    search.data.pages.flatMap((page) => Object.entries(page.hazardKinds ?? {})),
  );
  const correctedQuery = search.data.pages[0]?.correctedQuery;
  const header = places.length > 0 && (
    <View style={styles.summary}>
      <Text variant="label" aria-live="polite">
        {count === undefined
          ? KIND_DISPLAY[kind].title
          : formatCount(count, KIND_DISPLAY[kind].noun)}
        {correctedQuery ? ` for “${correctedQuery}”` : ''}
      </Text>
      <TextLink
        label={origin.isUser ? 'Nearest to you' : 'Nearest to map center'}
        icon="swap-vertical"
        onPress={origin.toggleOrigin}
      />
    </View>
  );
  const footer = search.isFetchNextPageError ? (
    <Button
      label="Couldn’t load more. Try again"
      emphasis="outlined"
      onPress={search.fetchNextPage}
    />
  ) : (
    search.hasNextPage && <PlaceCardSkeleton />
  );
  const handleEndReached = (): void => {
    if (search.hasNextPage && !search.isFetching) void search.fetchNextPage();
  };

  return (
    <View
      role="region"
      aria-label={queryText && !search.isPlaceholderData ? `Results for ${queryText}` : 'Results'}
      style={styles.results}
    >
      <FlashList
        ref={listRef}
        data={places}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <ResultCard place={item} origin={origin} hazardKind={hazardKinds.get(item.id)} />
          </View>
        )}
        ListHeaderComponent={
          <>
            {search.data.pages[0]?.isLocal && <LocalResultsNotice onRetry={search.refetch} />}
            {header}
          </>
        }
        ListFooterComponent={<>{footer}</>}
        ListEmptyComponent={
          <NoResults kind={kind} queryText={queryText} onKindChange={onKindChange} />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReachedThreshold={2}
        onEndReached={handleEndReached}
        contentContainerStyle={styles.list}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  statePage: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  results: { flex: 1 },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
  },
  item: { paddingBottom: spacing.md },
});

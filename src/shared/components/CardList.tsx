import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../design';

interface CardListProps<Item> {
  items: Item[];
  renderCard: (item: Item) => ReactNode;
  header?: ReactElement;
  footer?: ReactElement;
  onEndReached?: () => void;
}

/** A long list of cards that fills a `Screen` whose `isScrollable` is false. */
export function CardList<Item extends { id: string }>({
  items,
  renderCard,
  header,
  footer,
  onEndReached,
}: CardListProps<Item>): ReactNode {
  const paddingBottom = spacing.lg + useSafeAreaInsets().bottom;
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.cell}>{renderCard(item)}</View>}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.cell}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.cell}
      // Otherwise a new first card would be inserted out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  cell: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: 6 },
});

import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { PagedList } from '../../hooks/useLiveData';
import { Button } from '../ui/Button';
import { ListSeparator } from '../ui/ListSeparator';
import { LoadingState } from './LoadingState';

interface PagedCardListProps<Model> {
  list: PagedList<Model>;
  getKey: (model: Model) => string;
  renderCard: (model: Model) => ReactElement;
  emptyState: ReactElement;
}

/** The body of a screen that does not scroll itself. It loads the next page near the end. */
export function PagedCardList<Model>({
  list,
  getKey,
  renderCard,
  emptyState,
}: PagedCardListProps<Model>) {
  if (!list.data?.length) {
    return (
      <ScrollView contentContainerStyle={styles.placeholder}>
        {list.data ? emptyState : <LoadingState loadable={list} />}
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={list.data}
      keyExtractor={getKey}
      renderItem={({ item }) => renderCard(item)}
      ItemSeparatorComponent={ListSeparator}
      ListFooterComponent={
        list.hasMore ? <Button label="Show more" variant="text" onPress={list.loadMore} /> : null
      }
      onEndReached={list.loadMore}
      // The default would insert a new first card above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.cards}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1 },
  cards: { paddingBottom: spacing.lg },
});

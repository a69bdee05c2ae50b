import {
  formatAmount,
  hasExtraCharges,
  type Quote,
  type QuoteSortKey,
  sortQuotes,
  type TripRequest,
} from '@farelane/domain';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { getServerNow } from '../../store/clockStore';
import { ListSeparator } from '../ui/ListSeparator';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SlideIn } from '../ui/SlideIn';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

import { QuoteCard } from './QuoteCard';
import { getCompanyName } from './quoteWording';

const SORT_OPTIONS = [
  { value: 'price', label: 'Price' },
  { value: 'maxTotal', label: 'Most you pay' },
  { value: 'rating', label: 'Rating' },
] as const;

interface QuoteListProps {
  request: TripRequest;
  quotes: Quote[];
  isRequestOpen: boolean;
  header: ReactElement;
  /** Shown in place of the cards while there are none. */
  emptyState: ReactElement | null;
  onAccept: (quote: Quote) => void;
  onOpenOperator: (quote: Quote) => void;
}

export function QuoteList({ request, quotes, header, emptyState, ...cardProps }: QuoteListProps) {
  const [openedAt] = useState(getServerNow);
  const [chosenSortKey, setChosenSortKey] = useState<QuoteSortKey>('price');
  const hasAnyExtras = quotes.some(({ terms }) => hasExtraCharges(terms));
  const sortOptions = SORT_OPTIONS.filter(({ value }) => value !== 'maxTotal' || hasAnyExtras);
  const sortKey = chosenSortKey === 'maxTotal' && !hasAnyExtras ? 'price' : chosenSortKey;

  const isNew = (quote: Quote): boolean => quote.createdAt > openedAt;
  const [newestQuote] = quotes
    .filter(isNew)
    .sort((first, second) => second.createdAt - first.createdAt);
  const announcement =
    newestQuote &&
    `New quote: ${formatAmount(newestQuote.price)} from ${getCompanyName(newestQuote.operator)}`;
  // Announced on Android too: a new card may be off the screen, where a live region is silent.
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  // The key ties a card to its quote, so a recycled cell never hands a touch to another quote.
  function renderQuote({ item: quote }: { item: Quote }) {
    const card = (
      <QuoteCard key={quote.id} quote={quote} offer={request.proposedPrice} {...cardProps} />
    );
    return isNew(quote) ? (
      <SlideIn key={quote.id} from="top">
        {card}
      </SlideIn>
    ) : (
      card
    );
  }

  const canChoose = cardProps.isRequestOpen && quotes.length > 0;
  return (
    <FlashList
      data={sortQuotes(quotes, sortKey)}
      keyExtractor={(quote) => quote.id}
      renderItem={renderQuote}
      ItemSeparatorComponent={ListSeparator}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      // The default anchors the scroll position, which hides a cheaper quote added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Stack style={styles.header}>
          {header}
          {canChoose && (
            <SegmentedControl
              label="Sort quotes by"
              options={sortOptions}
              value={sortKey}
              onChange={setChosenSortKey}
            />
          )}
        </Stack>
      }
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        canChoose ? (
          <Text variant="detail" color="secondaryText" align="center" style={styles.footnote}>
            Nothing is booked until you accept a quote.
          </Text>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
  header: { paddingBottom: spacing.md },
  footnote: { paddingTop: spacing.md },
});

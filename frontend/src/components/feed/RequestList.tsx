import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { PagedList } from '../../hooks/useLiveData';
import { useOperatorProfile } from '../../hooks/useUser';
import { LoadingState } from '../data/LoadingState';
import { EmptyIllustration } from '../illustrations/EmptyIllustration';
import { NoTripsIllustration } from '../illustrations/NoTripsIllustration';
import { NotificationPermissionBanner } from '../notifications/NotificationPermissionBanner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { SheetList } from '../ui/SheetList';
import { Stack } from '../ui/Stack';
import { FeedFilterBar } from './FeedFilterBar';
import { DEFAULT_FILTERS, type FeedFilters, type FeedItem, isFiltering } from './feedItems';
import { PendingBanner } from './PendingBanner';
import { RequestCard } from './RequestCard';
import { SuspendedState } from './SuspendedState';

/** A shorter list is visible at once, and needs no filters. */
const MIN_FILTERED_COUNT = 3;

interface RequestListProps {
  feed: PagedList<FeedItem>;
  filters: FeedFilters;
  onChangeFilters: (filters: FeedFilters) => void;
}

function FeedEmptyState({ feed, filters, onChangeFilters }: RequestListProps) {
  const navigation = useNavigation();
  const { status } = useOperatorProfile();
  if (status === 'suspended') return <SuspendedState />;
  if (!feed.data) return <LoadingState loadable={feed} />;
  if (feed.hasMore) {
    return (
      <EmptyState
        illustration={<EmptyIllustration icon="search-outline" />}
        title="Nothing so far"
        detail="None of the soonest requests fits, but there are more."
      />
    );
  }
  if (isFiltering(filters)) {
    return (
      <EmptyState
        illustration={<EmptyIllustration icon="options-outline" />}
        title="No request matches"
        action={{ label: 'Clear filters', onPress: () => onChangeFilters(DEFAULT_FILTERS) }}
      />
    );
  }
  return (
    <EmptyState
      illustration={<NoTripsIllustration />}
      title="No open requests"
      detail="New requests in your area appear here."
      action={{
        label: 'Change service area',
        isCompact: true,
        onPress: () => navigation.navigate('BusinessProfile'),
      }}
    />
  );
}

export function RequestList(props: RequestListProps) {
  const { feed, filters, onChangeFilters } = props;
  const { status } = useOperatorProfile();
  const items = feed.data ?? [];
  const hasFilterBar =
    status !== 'suspended' && (items.length >= MIN_FILTERED_COUNT || isFiltering(filters));

  const header = (
    <Stack style={(status === 'pending' || hasFilterBar) && styles.header}>
      {status === 'pending' && <PendingBanner />}
      {hasFilterBar && <FeedFilterBar filters={filters} onChange={onChangeFilters} />}
    </Stack>
  );
  const footer = (
    <Stack style={styles.footer}>
      {feed.data && feed.hasMore && (
        <Button label="Show more" variant="text" onPress={feed.loadMore} />
      )}
      {feed.data && <NotificationPermissionBanner />}
    </Stack>
  );
  return (
    <SheetList
      data={items}
      keyExtractor={({ request }) => request.id}
      renderItem={({ item }) => <RequestCard {...item} />}
      ListHeaderComponent={header}
      ListEmptyComponent={<FeedEmptyState {...props} />}
      ListFooterComponent={footer}
      onEndReached={items.length > 0 ? feed.loadMore : undefined}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});

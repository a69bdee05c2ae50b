import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { LoadingState } from '../../components/data/LoadingState';
import { StackScreen } from '../../components/data/StackScreen';
import { getChartRange, getPeriod } from '../../components/earnings/earningsPeriod';
import { EarningsSummary } from '../../components/earnings/EarningsSummary';
import { EarningsTripCard } from '../../components/earnings/EarningsTripCard';
import { PeriodPicker } from '../../components/earnings/PeriodPicker';
import { EmptyIllustration } from '../../components/illustrations/EmptyIllustration';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListSeparator } from '../../components/ui/ListSeparator';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Stack } from '../../components/ui/Stack';
import { spacing } from '../../constants/theme';
import { useLiveData, usePagedLiveData } from '../../hooks/useLiveData';
import { useUser } from '../../hooks/useUser';
import {
  getDailyEarningsSource,
  getTripsEndedInSource,
} from '../../services/sources/earningsSources';
import { getServerNow } from '../../store/clockStore';

export function EarningsScreen() {
  const operatorId = useUser().id;
  const [period, setPeriod] = useState(() => getPeriod('week', getServerNow()));
  const earnings = useLiveData(getDailyEarningsSource(operatorId, getChartRange(period)));
  const trips = usePagedLiveData((count) => getTripsEndedInSource(operatorId, period, count));
  const paidTrips = (earnings.data && trips.data?.filter((trip) => trip.paymentRef !== null)) ?? [];

  function renderFooter() {
    if (!earnings.data) return <LoadingState loadable={earnings} />;
    if (!trips.data) return <LoadingState loadable={trips} />;
    if (trips.hasMore) return <Button label="Show more" variant="text" onPress={trips.loadMore} />;
    if (paidTrips.length > 0) return null;
    return (
      <EmptyState
        illustration={<EmptyIllustration icon="wallet-outline" />}
        title="No earnings"
        detail="A fare counts on the day its trip ends."
      />
    );
  }

  const header = (
    <Stack style={styles.section}>
      <PeriodPicker period={period} onChange={setPeriod} />
      {earnings.data && <EarningsSummary period={period} earnings={earnings.data} />}
      {paidTrips.length > 0 && <SectionHeader title="Trips" />}
    </Stack>
  );
  return (
    <StackScreen title="Earnings" isScrollable={false}>
      <FlashList
        data={paidTrips}
        keyExtractor={(trip) => trip.id}
        renderItem={({ item }) => <EarningsTripCard trip={item} />}
        ItemSeparatorComponent={ListSeparator}
        ListHeaderComponent={header}
        ListFooterComponent={renderFooter()}
        onEndReached={trips.loadMore}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.section}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ section: { paddingBottom: spacing.md } });

import { MINUTE_MS } from '@farelane/domain';

import { PagedCardList } from '../../components/data/PagedCardList';
import { StackScreen } from '../../components/data/StackScreen';
import { NoTripsIllustration } from '../../components/illustrations/NoTripsIllustration';
import { TripListHeading } from '../../components/operatorTrip/TripListHeading';
import { buildTripListRows } from '../../components/operatorTrip/tripListRows';
import { OperatorTripCard } from '../../components/trips/OperatorTripCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { useLiveData, usePagedLiveData } from '../../hooks/useLiveData';
import { useServerNow } from '../../hooks/useServerTime';
import { useUser } from '../../hooks/useUser';
import type { ScreenProps } from '../../navigation/routes';
import { getActiveTripsSource, getEndedTripsSource } from '../../services/sources/tripSources';

export function OperatorTripsScreen({ navigation }: ScreenProps<'OperatorTrips'>) {
  const { id } = useUser();
  const now = useServerNow(MINUTE_MS);
  const activeTrips = useLiveData(getActiveTripsSource('operator', id));
  const pastTrips = usePagedLiveData((maxCount) => getEndedTripsSource('operator', id, maxCount));
  const rows = buildTripListRows(activeTrips.data ?? [], pastTrips.data ?? [], now);
  // Active trips show without the past ones, as offline; "none" needs both answers.
  const isKnown = activeTrips.data && (rows.length > 0 || pastTrips.data);
  const pendingList = activeTrips.data ? pastTrips : activeTrips;

  return (
    <StackScreen title="Trips" isScrollable={false}>
      <PagedCardList
        list={{ ...pastTrips, ...pendingList, data: isKnown ? rows : undefined }}
        getKey={(row) => row.key}
        renderCard={(row) =>
          row.type === 'trip' ? (
            <OperatorTripCard trip={row.trip} />
          ) : (
            <TripListHeading title={row.title} detail={row.detail} />
          )
        }
        emptyState={
          <EmptyState
            illustration={<NoTripsIllustration />}
            title="No trips yet"
            detail="When a rider accepts your quote, the trip appears here."
            action={{ label: 'Go to Home', onPress: navigation.popToTop }}
          />
        }
      />
    </StackScreen>
  );
}

import { isTripActive, type Trip } from '@farelane/domain';

import { ActiveTrip } from '../../components/riderTrip/ActiveTrip';
import { EndedTrip } from '../../components/riderTrip/EndedTrip';
import { TripDocumentScreen } from '../../components/trips/TripDocumentScreen';
import { useRatingPrompt } from '../../hooks/useRatingPrompt';
import type { ScreenProps } from '../../navigation/routes';

export function TripDetailScreen({ route }: ScreenProps<'TripDetail'>) {
  return (
    <TripDocumentScreen tripId={route.params.tripId} title="Your trip">
      {(trip) => <TripDetail trip={trip} />}
    </TripDocumentScreen>
  );
}

function TripDetail({ trip }: { trip: Trip }) {
  useRatingPrompt(trip);
  return isTripActive(trip) ? <ActiveTrip trip={trip} /> : <EndedTrip trip={trip} />;
}

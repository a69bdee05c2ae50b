import { isTripActive } from '@farelane/domain';

import { ActiveTrip } from '../../components/operatorTrip/ActiveTrip';
import { EndedTrip } from '../../components/operatorTrip/EndedTrip';
import { TripDocumentScreen } from '../../components/trips/TripDocumentScreen';
import type { ScreenProps } from '../../navigation/routes';

export function OperatorTripScreen({ route }: ScreenProps<'OperatorTrip'>) {
  return (
    <TripDocumentScreen tripId={route.params.tripId} title="Trip">
      {(trip) => (isTripActive(trip) ? <ActiveTrip trip={trip} /> : <EndedTrip trip={trip} />)}
    </TripDocumentScreen>
  );
}

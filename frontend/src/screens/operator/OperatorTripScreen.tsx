import { isTripActive } from '@farelane/domain';

import { DocumentScreen } from '../../components/data/DocumentScreen';
import { ActiveTrip } from '../../components/operatorTrip/ActiveTrip';
import { EndedTrip } from '../../components/operatorTrip/EndedTrip';
import type { ScreenProps } from '../../navigation/routes';
import { getTripSource } from '../../services/sources/tripSources';

export function OperatorTripScreen({ route }: ScreenProps<'OperatorTrip'>) {
  return (
    <DocumentScreen
      source={getTripSource(route.params.tripId)}
      title="Trip"
      missingTitle="We can’t find this trip"
    >
      {(trip) => (isTripActive(trip) ? <ActiveTrip trip={trip} /> : <EndedTrip trip={trip} />)}
    </DocumentScreen>
  );
}

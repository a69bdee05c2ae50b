import { isTripActive } from '@farelane/domain';
import { useState } from 'react';

import { CloseTripSheet } from '../../components/admin/CloseTripSheet';
import { TripMoneyCard, TripOverviewCard, TripPartiesCard } from '../../components/admin/TripCards';
import { TripReports } from '../../components/admin/TripReports';
import { TripTimeline } from '../../components/admin/TripTimeline';
import { DocumentScreen } from '../../components/data/DocumentScreen';
import { SendButton } from '../../components/data/SendButton';
import { StackScreen } from '../../components/data/StackScreen';
import type { ScreenProps } from '../../navigation/routes';
import { getAnyTripSource } from '../../services/sources/adminSources';

export function AdminTripScreen({ route: { params } }: ScreenProps<'AdminTrip'>) {
  const [isClosing, setIsClosing] = useState(false);
  return (
    <DocumentScreen
      source={getAnyTripSource(params.tripId)}
      title="Trip"
      missingTitle="We can’t find this trip"
    >
      {(trip) => (
        <StackScreen
          title="Trip"
          footer={
            isTripActive(trip) && (
              <SendButton label="Close trip" variant="danger" onPress={() => setIsClosing(true)} />
            )
          }
        >
          <TripOverviewCard trip={trip} />
          <TripReports trip={trip} firstReportId={params.reportId} />
          <TripPartiesCard trip={trip} />
          <TripMoneyCard trip={trip} />
          <TripTimeline trip={trip} />
          {isClosing && <CloseTripSheet trip={trip} onClose={() => setIsClosing(false)} />}
        </StackScreen>
      )}
    </DocumentScreen>
  );
}

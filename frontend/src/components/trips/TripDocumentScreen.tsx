import type { Trip } from '@farelane/domain';
import type { ReactNode } from 'react';

import { getTripSource } from '../../services/sources/tripSources';
import { DocumentScreen } from '../data/DocumentScreen';

interface TripDocumentScreenProps {
  tripId: string;
  title: string;
  children: (trip: Trip) => ReactNode;
}

export function TripDocumentScreen({ tripId, ...screenProps }: TripDocumentScreenProps) {
  return (
    <DocumentScreen
      source={getTripSource(tripId)}
      missingTitle="We can’t find this trip"
      {...screenProps}
    />
  );
}

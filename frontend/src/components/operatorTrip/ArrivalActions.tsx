import type { Trip } from '@farelane/domain';

import { useArrivalReport } from '../../hooks/useArrivalReport';
import { SendButton } from '../data/SendButton';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';

export function ArrivalActions({ trip, onEnterCode }: { trip: Trip; onEnterCode: () => void }) {
  const arrival = useArrivalReport(trip);
  return (
    <>
      {arrival.error ? <Banner tone="danger" title={arrival.error} /> : null}
      <Row gap="sm" align="stretch">
        <Button label="Enter code" variant="neutral" onPress={onEnterCode} />
        <SendButton
          label="I’ve arrived"
          isFlexible
          isLoading={arrival.isPending}
          onPress={arrival.send}
        />
      </Row>
    </>
  );
}

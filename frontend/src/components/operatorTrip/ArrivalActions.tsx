import type { Trip } from '@farelane/domain';

import { useArrivalReport } from '../../hooks/useArrivalReport';
import { SendButton } from '../data/SendButton';
import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Row } from '../ui/Row';

export function ArrivalActions({ trip, onEnterCode }: { trip: Trip; onEnterCode: () => void }) {
  const arrival = useArrivalReport(trip);
  return (
    <>
      <ErrorBanner message={arrival.error} />
      <Row gap="sm" align="stretch" canWrap>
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

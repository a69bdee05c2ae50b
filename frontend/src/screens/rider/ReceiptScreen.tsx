import { formatAmount, getRefundableAmount, type Trip } from '@farelane/domain';

import { useAdapters } from '../../adapters/AdaptersContext';
import { StackScreen } from '../../components/data/StackScreen';
import { QuoteTermsList } from '../../components/quotes/QuoteTermsList';
import {
  formatReceiptText,
  listAmountLines,
  listTripLines,
} from '../../components/riderTrip/receipt';
import { ReplaceDraftSheet } from '../../components/tripForm/ReplaceDraftSheet';
import { useBookAgain } from '../../components/tripForm/useBookAgain';
import { RouteSummary } from '../../components/trips/RouteSummary';
import { getTripBadge } from '../../components/trips/statusBadges';
import { TripDocumentScreen } from '../../components/trips/TripDocumentScreen';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { DetailRow } from '../../components/ui/DetailRow';
import { Divider } from '../../components/ui/Divider';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import type { ScreenProps } from '../../navigation/routes';

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>) {
  return (
    <TripDocumentScreen tripId={route.params.tripId} title="Receipt">
      {(trip) => <Receipt trip={trip} />}
    </TripDocumentScreen>
  );
}

function Receipt({ trip }: { trip: Trip }) {
  const { system } = useAdapters();
  const { bookAgain, sheetProps } = useBookAgain();
  return (
    <StackScreen
      title="Receipt"
      trailing={<Badge {...getTripBadge(trip)} />}
      footer={
        <Button
          label="Share receipt"
          icon="share-outline"
          onPress={() => void system.shareText(formatReceiptText(trip))}
        />
      }
    >
      <Card>
        <Stack gap="none" accessible>
          <Text variant="detail" color="secondaryText">
            Total paid
          </Text>
          <Text variant="amount">{formatAmount(getRefundableAmount(trip))}</Text>
        </Stack>
        <Divider />
        {listAmountLines(trip).map((line) => (
          <DetailRow key={line.label} {...line} />
        ))}
        <QuoteTermsList terms={trip.terms} />
        {trip.paymentRef !== null && (
          <>
            <Divider />
            <Stack gap="none">
              <Text variant="detail" color="secondaryText">
                Payment reference
              </Text>
              <Text variant="detailStrong" selectable>
                {trip.paymentRef}
              </Text>
            </Stack>
          </>
        )}
      </Card>
      <Card>
        <RouteSummary route={trip.contact ?? trip} />
        <Divider />
        {listTripLines(trip).map((line) => (
          <DetailRow key={line.label} {...line} />
        ))}
      </Card>
      <Button
        label="Book again"
        icon="repeat-outline"
        variant="secondary"
        onPress={() => bookAgain(trip)}
      />
      <ReplaceDraftSheet {...sheetProps} />
    </StackScreen>
  );
}

import { formatRoute, type Trip, type TripRequest } from '@farelane/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { ReplaceDraftSheet } from '../tripForm/ReplaceDraftSheet';
import { useBookAgain } from '../tripForm/useBookAgain';
import { ItineraryCard } from '../trips/ItineraryCard';
import { badgeByRequestStatus, getPaymentCaption, getTripBadge } from '../trips/statusBadges';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';

interface PastItineraryCardProps {
  source: Trip | TripRequest;
  variant?: 'flat' | 'outlined';
  /** A second button, beside Book again. */
  action?: ReactNode;
}

/** An ended trip or request, with Book again. */
export function PastItineraryCard({ source, variant, action }: PastItineraryCardProps) {
  const navigation = useNavigation();
  const { bookAgain, sheetProps } = useBookAgain();
  return (
    <Card variant={variant} padding="none" gap="none">
      {'fare' in source ? (
        <ItineraryCard
          itinerary={source}
          badge={getTripBadge(source)}
          amount={source.fare}
          amountCaption={getPaymentCaption(source)}
          onPress={() => navigation.navigate('TripDetail', { tripId: source.id })}
        />
      ) : (
        <ItineraryCard
          itinerary={source}
          badge={badgeByRequestStatus[source.status]}
          amount={source.proposedPrice}
          amountCaption="Your offer"
          onPress={() => navigation.navigate('QuoteBoard', { requestId: source.id })}
        />
      )}
      <Row gap="sm" canWrap style={styles.actions}>
        <Button
          label="Book again"
          accessibilityLabel={`Book again, ${formatRoute(source)}`}
          icon="repeat"
          variant="secondary"
          isCompact
          isFlexible
          onPress={() => bookAgain(source)}
        />
        {action}
      </Row>
      <ReplaceDraftSheet {...sheetProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

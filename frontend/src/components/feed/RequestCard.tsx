import {
  carTypeLabels,
  formatAmount,
  formatCount,
  formatDateTime,
  formatDistance,
} from '@farelane/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { CarIllustration } from '../illustrations/CarIllustration';
import { RouteSummary } from '../trips/RouteSummary';
import type { StatusBadge } from '../trips/statusBadges';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { type FeedItem, getPricePerKm } from './feedItems';

function listBadges({ request, quotedPrice, isReturnLeg }: FeedItem): StatusBadge[] {
  const badges: StatusBadge[] = [];
  if (quotedPrice !== null) {
    const label = `You quoted ${formatAmount(quotedPrice)}`;
    badges.push({ label, tone: 'primary', icon: 'checkmark' });
  }
  if (isReturnLeg) {
    badges.push({ label: 'Fills your way home', tone: 'success', icon: 'home-outline' });
  }
  if (request.returnAt !== null) {
    const label = `Returns ${formatDateTime(request.returnAt)}`;
    badges.push({ label, tone: 'neutral', icon: 'repeat-outline' });
  }
  return badges;
}

export const RequestCard = memo(function RequestCard(item: FeedItem) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { request } = item;
  const badges = listBadges(item);
  const pickupTime = formatDateTime(request.pickupAt);
  const pricePerKm = `${formatAmount(getPricePerKm(request))} per km`;
  const facts = [
    formatDistance(request.distanceKm),
    carTypeLabels[request.carType],
    formatCount(request.passengers, 'passenger').replace(' ', '\u00a0'),
  ];

  return (
    <Card
      variant="outlined"
      onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}
    >
      {badges.length > 0 && (
        <Row gap="sm" canWrap>
          {badges.map((badge) => (
            <Badge key={badge.icon} {...badge} />
          ))}
        </Row>
      )}
      <RouteSummary
        route={request}
        amount={request.proposedPrice}
        amountCaption={pricePerKm}
        amountVariant="title"
      />
      <Divider />
      <Row>
        <Stack gap="none" isFlexible>
          <Text variant="label">{pickupTime}</Text>
          <Text variant="detail" color="secondaryText">
            {facts.join(' · ')}
          </Text>
        </Stack>
        {!isLargeText && <CarIllustration carType={request.carType} width={76} />}
      </Row>
    </Card>
  );
});

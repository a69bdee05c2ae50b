import { formatAmount, type MinorUnits, type Quote, type QuoteStatus } from '@farelane/domain';

import { VehicleRow } from '../fleet/VehicleRow';
import { QuoteTermsList } from '../quotes/QuoteTermsList';
import { formatOfferDifference } from '../quotes/quoteWording';
import type { StatusBadge } from '../trips/statusBadges';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

const badgeByQuoteStatus: Record<QuoteStatus, StatusBadge> = {
  sent: { label: 'Sent', tone: 'primary', icon: 'paper-plane-outline' },
  accepted: { label: 'Accepted', tone: 'success', icon: 'checkmark' },
  lost: { label: 'Lost', tone: 'neutral', icon: 'close' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral', icon: 'arrow-undo-outline' },
};

export function OwnQuoteCard({ quote, offer }: { quote: Quote; offer: MinorUnits }) {
  const difference = formatOfferDifference(quote.price, offer);
  return (
    <Card>
      <Stack gap="none">
        <Row justify="space-between" canWrap>
          <Text variant="label" color="secondaryText" role="heading">
            Your quote
          </Text>
          <Badge {...badgeByQuoteStatus[quote.status]} />
        </Row>
        <Text variant="amount">{formatAmount(quote.price)}</Text>
        <Text variant="detail" color="secondaryText">
          {difference ?? 'Same as'} the rider’s offer
        </Text>
      </Stack>
      <Divider />
      <VehicleRow vehicle={quote} />
      <Divider />
      <QuoteTermsList terms={quote.terms} />
    </Card>
  );
}

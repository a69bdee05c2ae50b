import {
  formatAmount,
  getMaxTotal,
  hasExtraCharges,
  listExtraCharges,
  type MinorUnits,
  type Quote,
} from '@farelane/domain';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { opacities, sizes } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { SendButton } from '../data/SendButton';
import { CarIllustration } from '../illustrations/CarIllustration';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { OperatorRating } from './OperatorRating';
import {
  describeRoundTrip,
  formatExtraCharges,
  formatOfferDifference,
  formatReliability,
  getCompanyName,
} from './quoteWording';

/** Below this window width, in font-scaled points, the terms need the space of the drawing. */
const MIN_WIDTH_FOR_DRAWING = 350;

interface QuoteCardProps {
  quote: Quote;
  offer: MinorUnits;
  isRequestOpen: boolean;
  onAccept: (quote: Quote) => void;
  onOpenOperator: (quote: Quote) => void;
}

export const QuoteCard = memo(function QuoteCard({
  quote,
  offer,
  isRequestOpen,
  onAccept,
  onOpenOperator,
}: QuoteCardProps) {
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const { operator, price } = quote;
  const companyName = getCompanyName(operator);
  const isAccepted = quote.status === 'accepted';
  const canAccept = quote.status === 'sent' && isRequestOpen;
  const isLost = !isAccepted && !canAccept;
  const hasSpaceForDrawing =
    width / fontScale >= MIN_WIDTH_FOR_DRAWING && listExtraCharges(quote.terms).length <= 1;
  const textColor = isLost ? 'secondaryText' : 'text';
  const { ratingAvg, ratingCount } = operator;
  const ratingLabel = ratingCount === 0 ? 'New' : `${ratingAvg.toFixed(1)} (${ratingCount})`;

  return (
    <Card>
      <Row gap="sm" align="flex-start" canWrap={isLargeText}>
        <Touchable
          label={`${companyName}, ${ratingLabel}, ${formatReliability(operator)}. Ratings and reviews`}
          onPress={() => onOpenOperator(quote)}
          style={[styles.operator, isLargeText && styles.fullWidth]}
        >
          <Text variant="bodyStrong" color={textColor} numberOfLines={3}>
            {`${companyName}\u00a0`}
            <Icon name="chevron-forward" size={14} color="secondaryText" />
          </Text>
          <OperatorRating operator={operator} />
        </Touchable>
        <Stack gap="none" align={isLargeText ? 'flex-start' : 'flex-end'} accessible>
          <Text variant="title" color={textColor}>
            {formatAmount(price)}
          </Text>
          <Text variant="caption" color={price <= offer && !isLost ? 'success' : 'secondaryText'}>
            {formatOfferDifference(price, offer) ?? 'Your price'}
          </Text>
        </Stack>
      </Row>
      <Divider />
      <Row gap="sm">
        {hasSpaceForDrawing && (
          <View style={isLost && styles.dimmed}>
            <CarIllustration carType={quote.carType} width={68} />
          </View>
        )}
        <QuoteFacts quote={quote} isLost={isLost} />
        {canAccept && (
          <SendButton
            label="Accept"
            accessibilityLabel={`Accept ${formatAmount(price)} from ${companyName}`}
            variant="secondary"
            isCompact
            onPress={() => onAccept(quote)}
          />
        )}
        {isAccepted && <Badge label="Accepted" tone="success" icon="checkmark" />}
        {isLost && <Badge label="Lost" />}
      </Row>
    </Card>
  );
});

function QuoteFacts({ quote, isLost }: { quote: Quote; isLost: boolean }) {
  const { carModel, price, terms } = quote;
  const roundTrip = describeRoundTrip(terms);
  const dimmedColor = isLost ? 'secondaryText' : undefined;
  return (
    <Stack gap="none" isFlexible accessible>
      <Text variant="label" color={dimmedColor} numberOfLines={2}>
        {carModel}
      </Text>
      {formatExtraCharges(terms).map((line) => (
        <Text key={line} variant="detail" color={dimmedColor ?? 'warning'}>
          {line}
        </Text>
      ))}
      {hasExtraCharges(terms) ? (
        <Text variant="detailStrong" color={dimmedColor}>
          Most you pay {formatAmount(getMaxTotal(price, terms))}
        </Text>
      ) : (
        <Row gap="xs">
          <Icon name="checkmark-circle-outline" size={14} color={dimmedColor ?? 'success'} />
          <Text variant="detail" color={dimmedColor ?? 'success'} isFlexible>
            All inclusive
          </Text>
        </Row>
      )}
      {roundTrip && (
        <Text variant="detail" color="secondaryText">
          {`${roundTrip.title}\n${roundTrip.detail}`}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  operator: { flex: 1, minHeight: sizes.touchTarget, gap: 2, paddingTop: 5 },
  fullWidth: { minWidth: '100%' },
  dimmed: { opacity: opacities.disabled },
});

import {
  durations,
  formatAmount,
  formatDateTime,
  getMaxTotal,
  hasExtraCharges,
  MINUTE_MS,
  type Quote,
  type TripRequest,
} from '@farelane/domain';
import { useState } from 'react';

import { useCommand } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNewId } from '../../hooks/useNewId';
import { CarIllustration } from '../illustrations/CarIllustration';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import { CancellationTermsList } from './CancellationTermsList';
import { OperatorRating } from './OperatorRating';
import { QuoteTermsList } from './QuoteTermsList';
import { formatCar, formatOfferDifference, getCompanyName } from './quoteWording';

interface AcceptQuoteSheetProps {
  request: TripRequest;
  isRequestOpen: boolean;
  /** The quote as its card showed it. */
  tappedQuote: Quote;
  /** The same quote now; undefined once it is withdrawn. */
  liveQuote: Quote | undefined;
  onAccepted: (tripId: string) => void;
  onClose: () => void;
}

/** Mount it for each acceptance, so that each has its own trip id. */
export function AcceptQuoteSheet({
  request,
  isRequestOpen,
  tappedQuote,
  liveQuote,
  onAccepted,
  onClose,
}: AcceptQuoteSheetProps) {
  const tripId = useNewId();
  const isOffline = useIsOffline();
  const acceptQuote = useCommand('acceptQuote');
  const [reviewedQuote, setReviewedQuote] = useState(tappedQuote);
  const quote = liveQuote ?? reviewedQuote;
  const hasChanged = quote.revision !== reviewedQuote.revision;
  // After a lost reply the quote is accepted already, and accepting again returns its trip.
  const isAvailable =
    liveQuote?.status === 'accepted' ||
    (liveQuote?.status === 'sent' && isRequestOpen) ||
    acceptQuote.isPending;

  async function sendAcceptance() {
    const { id: quoteId, revision } = reviewedQuote;
    const result = await acceptQuote.run({ requestId: request.id, quoteId, revision, tripId });
    if (result.isOk) onAccepted(result.output.tripId);
  }

  function markReviewed() {
    acceptQuote.reset();
    setReviewedQuote(quote);
  }

  function renderNotice() {
    if (!isAvailable) {
      const title = isRequestOpen ? 'The operator withdrew this quote' : 'This request has closed';
      return (
        <Banner
          tone="danger"
          title={title}
          detail="Nothing was booked. Close this to see your options."
        />
      );
    }
    if (hasChanged)
      return (
        <QuoteChangedBanner previous={reviewedQuote} current={quote} onReviewed={markReviewed} />
      );
    if (acceptQuote.errorMessage) return <ErrorBanner message={acceptQuote.errorMessage} />;
    return (
      <Text variant="detail" color="secondaryText" align="center">
        {isOffline
          ? 'You’re offline. Reconnect to accept.'
          : `You’ll have ${durations.paymentWindow / MINUTE_MS} minutes to pay.`}
      </Text>
    );
  }

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title="Accept this quote?"
      isDismissible={!acceptQuote.isPending}
      footer={
        <>
          {renderNotice()}
          <Button
            label={`Accept and pay ${formatAmount(quote.price)}`}
            isLoading={acceptQuote.isPending}
            isDisabled={hasChanged || !isAvailable || isOffline}
            onPress={() => void sendAcceptance()}
          />
        </>
      }
    >
      <QuoteSummary request={request} quote={quote} />
    </Sheet>
  );
}

interface QuoteChangedBannerProps {
  previous: Quote;
  current: Quote;
  onReviewed: () => void;
}

/** Its action is apart from the Accept button, so a tap meant for the old terms books nothing. */
function QuoteChangedBanner({ previous, current, onReviewed }: QuoteChangedBannerProps) {
  const detail =
    previous.price === current.price
      ? 'The fare is the same. Check the car and the terms above.'
      : `The fare was ${formatAmount(previous.price)} and is now ${formatAmount(current.price)}.`;
  useAnnouncement(`This quote has changed. ${detail}`);
  return (
    <Stack aria-live="polite">
      <Banner
        tone="warning"
        title="This quote has changed"
        detail={detail}
        action={{ label: 'Continue with the new terms', onPress: onReviewed }}
      />
    </Stack>
  );
}

function QuoteSummary({ request, quote }: { request: TripRequest; quote: Quote }) {
  const { price, terms } = quote;
  const difference = formatOfferDifference(price, request.proposedPrice);
  return (
    <>
      <Card variant="inset" gap="sm">
        <Stack gap="none">
          <Text variant="bodyStrong">{getCompanyName(quote.operator)}</Text>
          <OperatorRating operator={quote.operator} />
        </Stack>
        <Row gap="sm">
          <Stack gap="none" isFlexible>
            <Text variant="label">{formatCar(quote)}</Text>
            <Text variant="detail" color="secondaryText">
              {formatDateTime(request.pickupAt)}
            </Text>
          </Stack>
          <CarIllustration carType={quote.carType} width={112} />
        </Row>
      </Card>
      <Row justify="space-between" gap="xs" canWrap accessible>
        <Stack gap="none">
          <Text variant="bodyStrong">{hasExtraCharges(terms) ? 'Fare' : 'Total fare'}</Text>
          <Text variant="detail" color="secondaryText">
            {difference ? `${difference} your offer` : 'Same as your offer'}
          </Text>
          {hasExtraCharges(terms) && (
            <Text variant="detailStrong">
              Most you pay {formatAmount(getMaxTotal(price, terms))}
            </Text>
          )}
        </Stack>
        <Text variant="amount">{formatAmount(price)}</Text>
      </Row>
      <Divider />
      <QuoteTermsList terms={terms} />
      <CancellationTermsList
        fare={price}
        lateRefundPercent={quote.lateRefundPercent}
        pickupAt={request.pickupAt}
      />
    </>
  );
}

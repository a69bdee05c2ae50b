import type { Quote, TripRequest } from '@farelane/domain';
import { useState } from 'react';

import { useCommand } from '../../hooks/useAction';
import { useLiveData } from '../../hooks/useLiveData';
import { getQuoteDriverSource } from '../../services/sources/operatorQuoteSources';
import { clearDraft } from '../../store/draftStore';
import { SendButton } from '../data/SendButton';
import { SendSheet } from '../data/SendSheet';
import { OverlapWarning } from '../fleet/OverlapWarning';
import { QuoteForm } from '../quoteForm/QuoteForm';
import { getQuoteDraftKey } from '../quoteForm/useQuoteForm';
import { Button } from '../ui/Button';
import { FieldMessage } from '../ui/FieldMessage';
import { Row } from '../ui/Row';
import { OwnQuoteCard } from './OwnQuoteCard';
import { RequestLayout } from './RequestLayout';

export function SentQuoteView({ request, quote }: { request: TripRequest; quote: Quote }) {
  const withdrawQuote = useCommand('withdrawQuote');
  // Read ahead, so that the form opens at once for an edit or after a withdrawal.
  useLiveData(getQuoteDriverSource(quote));
  const [mode, setMode] = useState<'viewing' | 'editing' | 'withdrawing'>('viewing');

  function discardEdit() {
    clearDraft(getQuoteDraftKey(request.id));
    setMode('viewing');
  }

  if (mode === 'editing') {
    return (
      <QuoteForm
        request={request}
        earlierQuote={quote}
        submitLabel="Update quote"
        secondaryButton={<Button label="Discard" variant="neutral" onPress={discardEdit} />}
      />
    );
  }

  const footer = (
    <Row gap="sm" canWrap>
      <SendButton label="Withdraw" variant="danger" onPress={() => setMode('withdrawing')} />
      <Button label="Edit quote" isFlexible onPress={() => setMode('editing')} />
    </Row>
  );
  return (
    <RequestLayout request={request} footer={footer}>
      <OverlapWarning plate={quote.plate} itinerary={request} />
      <OwnQuoteCard quote={quote} offer={request.proposedPrice} />
      <FieldMessage hint="We’ll tell you as soon as the rider accepts." align="center" />
      <SendSheet
        isVisible={mode === 'withdrawing'}
        onClose={() => setMode('viewing')}
        title="Withdraw your quote?"
        message="The rider will no longer see it. You can send it again while the request is open."
        confirmLabel="Withdraw quote"
        cancelLabel="Keep quote"
        onConfirm={() => void withdrawQuote.run({ requestId: request.id })}
        isDestructive
        isLoading={withdrawQuote.isPending}
        error={withdrawQuote.errorMessage}
      />
    </RequestLayout>
  );
}

import type { Quote, RequestPreview } from '@farelane/domain';
import type { ReactNode } from 'react';
import { useState } from 'react';

import { useOperatorProfile } from '../../hooks/useUser';
import { LoadingState } from '../data/LoadingState';
import { SendButton } from '../data/SendButton';
import { VehicleFields } from '../fleet/VehicleFields';
import { RequestLayout } from '../requestDetail/RequestLayout';
import { Card } from '../ui/Card';
import { CardListSkeleton } from '../ui/CardListSkeleton';
import { Divider } from '../ui/Divider';
import { FormError } from '../ui/FormError';
import { Row } from '../ui/Row';
import { PriceCard } from './PriceCard';
import type { QuoteValues } from './quoteValues';
import { TermsFields } from './TermsFields';
import { useInitialQuoteValues } from './useInitialQuoteValues';
import { useQuoteForm } from './useQuoteForm';

interface QuoteFormProps {
  request: RequestPreview;
  /** The quote that is edited, sent again or repeated. */
  earlierQuote: Quote | null;
  notice?: ReactNode;
  submitLabel?: string;
  /** Sits before the submit button. */
  secondaryButton?: ReactNode;
}

export function QuoteForm(props: QuoteFormProps) {
  const loadable = useInitialQuoteValues(props.request, props.earlierQuote);
  // Kept once known, so that a lost connection never takes the open form away.
  const [initialValues, setInitialValues] = useState(loadable.data);
  if (!initialValues && loadable.data) setInitialValues(loadable.data);

  if (initialValues) return <LoadedQuoteForm {...props} initialValues={initialValues} />;
  return (
    <RequestLayout request={props.request} notice={props.notice}>
      <LoadingState loadable={loadable} skeleton={<CardListSkeleton cardCount={2} />} />
    </RequestLayout>
  );
}

function LoadedQuoteForm({
  request,
  initialValues,
  notice,
  submitLabel = 'Send quote',
  secondaryButton,
}: QuoteFormProps & { initialValues: QuoteValues }) {
  const isApproved = useOperatorProfile().status === 'approved';
  const { form, sendQuote } = useQuoteForm(request, initialValues);
  const footer = (
    <>
      <FormError form={form} message={sendQuote.errorMessage} />
      <Row gap="sm" canWrap>
        {secondaryButton}
        <SendButton
          label={submitLabel}
          isFlexible
          isLoading={sendQuote.isPending}
          isDisabled={!isApproved}
          onPress={form.handleSubmit}
        />
      </Row>
    </>
  );

  return (
    <RequestLayout request={request} notice={notice} footer={footer}>
      <PriceCard form={form} offer={request.proposedPrice} />
      <Card>
        <VehicleFields
          form={form}
          itinerary={request}
          minimumCarType={request.carType}
          isCollapsible
        />
        <Divider />
        <TermsFields form={form} request={request} />
      </Card>
    </RequestLayout>
  );
}

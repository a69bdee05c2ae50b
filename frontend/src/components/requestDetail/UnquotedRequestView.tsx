import { formatAmount, type Quote, type TripRequest } from '@farelane/domain';

import { useLiveData } from '../../hooks/useLiveData';
import { useUser } from '../../hooks/useUser';
import { getOwnDeclineSource } from '../../services/sources/operatorQuoteSources';
import { QuoteForm } from '../quoteForm/QuoteForm';
import { Banner } from '../ui/Banner';
import { useAnnouncement } from '../ui/useAnnouncement';
import { DeclineButton } from './DeclineButton';

interface UnquotedRequestViewProps {
  request: TripRequest;
  /** Withdrawn from this request, or made on the request that this one posts again. */
  earlierQuote: Quote | null;
}

function getNotice({ request, earlierQuote }: UnquotedRequestViewProps, isDeclined: boolean) {
  if (isDeclined) {
    return { title: 'You declined this request', detail: 'You can still quote while it’s open.' };
  }
  if (!earlierQuote) return null;
  return earlierQuote.requestId === request.id
    ? { title: 'You withdrew your quote', detail: 'You can send it again while this is open.' }
    : {
        title: 'The rider posted this trip again',
        detail: `Your earlier quote of ${formatAmount(earlierQuote.price)} is filled in. Check the pickup time.`,
      };
}

export function UnquotedRequestView(props: UnquotedRequestViewProps) {
  const { request, earlierQuote } = props;
  const isDeclined = Boolean(useLiveData(getOwnDeclineSource(request.id, useUser().id)).data);
  const notice = getNotice(props, isDeclined);
  const isRepeat = earlierQuote !== null && earlierQuote.requestId !== request.id;
  useAnnouncement(notice?.title);
  return (
    <QuoteForm
      request={request}
      earlierQuote={earlierQuote}
      notice={notice && <Banner {...notice} />}
      submitLabel={isRepeat ? 'Repeat quote' : undefined}
      secondaryButton={!isDeclined && <DeclineButton requestId={request.id} />}
    />
  );
}

import { useRequestPreviews } from '../../hooks/useRequestPreviews';
import { useHasPassed } from '../../hooks/useServerTime';
import { LoadingState } from '../data/LoadingState';
import { StackScreen } from '../data/StackScreen';
import { PendingBanner } from '../feed/PendingBanner';
import { QuoteForm } from '../quoteForm/QuoteForm';
import { UnavailableRequestView } from './UnavailableRequestView';

/** What a pending operator sees: the form, with sending disabled. */
export function RequestPreviewView({ requestId }: { requestId: string }) {
  const previews = useRequestPreviews();
  const request = previews.data?.find(({ id }) => id === requestId);
  const hasExpired = useHasPassed(request?.expiresAt ?? null);
  if (!previews.data) {
    return (
      <StackScreen title="Request">
        <LoadingState loadable={previews} />
      </StackScreen>
    );
  }
  if (!request || hasExpired) return <UnavailableRequestView />;
  return <QuoteForm request={request} earlierQuote={null} notice={<PendingBanner />} />;
}

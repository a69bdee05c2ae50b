import { StackScreen } from '../../components/data/StackScreen';
import { SuspendedState } from '../../components/feed/SuspendedState';
import { LiveRequestView } from '../../components/requestDetail/LiveRequestView';
import { RequestPreviewView } from '../../components/requestDetail/RequestPreviewView';
import { useOperatorProfile } from '../../hooks/useUser';
import type { ScreenProps } from '../../navigation/routes';

export function RequestDetailScreen({ route }: ScreenProps<'RequestDetail'>) {
  const { requestId } = route.params;
  const { status } = useOperatorProfile();
  // The key discards the form when a notification points the screen at another request.
  if (status === 'approved') return <LiveRequestView key={requestId} requestId={requestId} />;
  if (status === 'pending') return <RequestPreviewView key={requestId} requestId={requestId} />;
  return (
    <StackScreen title="Request">
      <SuspendedState />
    </StackScreen>
  );
}

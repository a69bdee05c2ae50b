import type { RequestPreview } from '@farelane/domain';
import type { ReactNode } from 'react';

import { useRequestStatus } from '../../hooks/useRequestStatus';
import { StackScreen } from '../data/StackScreen';
import { CountdownBadge } from '../trips/CountdownBadge';
import { Badge } from '../ui/Badge';
import { RequestFactsCard } from './RequestFactsCard';

interface RequestLayoutProps {
  request: RequestPreview;
  notice?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The header and the facts that every state of Request Detail shares. */
export function RequestLayout({ request, notice, footer, children }: RequestLayoutProps) {
  const status = useRequestStatus(request);
  const badge =
    status === 'open' ? (
      <CountdownBadge endsAt={request.expiresAt} formatLabel={(time) => `Closes in ${time}`} />
    ) : (
      <Badge label="Closed" icon="lock-closed-outline" />
    );
  return (
    <StackScreen title="Request" trailing={badge} footer={footer}>
      {notice}
      <RequestFactsCard request={request} />
      {children}
    </StackScreen>
  );
}

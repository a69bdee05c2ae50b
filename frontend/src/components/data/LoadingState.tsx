import type { ReactNode } from 'react';

import { getFailureMessage } from '../../constants/failureMessages';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { Loadable } from '../../hooks/useLiveData';
import { requestConnectionCheck } from '../../store/connectionStore';
import { EmptyIllustration } from '../illustrations/EmptyIllustration';
import { CardListSkeleton } from '../ui/CardListSkeleton';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';

interface LoadingStateProps {
  loadable: Loadable<unknown>;
  skeleton?: ReactNode;
}

/** Stands in for data that is not known yet, so that unknown is never shown as empty. */
export function LoadingState({ loadable, skeleton = <CardListSkeleton /> }: LoadingStateProps) {
  const isOffline = useIsOffline();
  if (isOffline) {
    return (
      <EmptyState
        illustration={<EmptyIllustration icon="cloud-offline-outline" />}
        title="You’re offline"
        detail="This will load as soon as you’re connected."
        action={{ label: 'Retry', icon: 'refresh', onPress: requestConnectionCheck }}
      />
    );
  }
  if (loadable.failure)
    return <ErrorState message={getFailureMessage(loadable.failure)} onRetry={loadable.retry} />;
  return skeleton;
}

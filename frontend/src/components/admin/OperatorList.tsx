import type { OperatorStatus } from '@farelane/domain';
import { useState } from 'react';

import { usePagedLiveData } from '../../hooks/useLiveData';
import { getOperatorsSource } from '../../services/sources/adminSources';
import { PagedCardList } from '../data/PagedCardList';
import { EmptyIllustration } from '../illustrations/EmptyIllustration';
import { ChipGroup } from '../ui/ChipGroup';
import { EmptyState } from '../ui/EmptyState';
import { OperatorCard } from './OperatorCard';
import { type OperatorDecision, OperatorDecisionSheet } from './OperatorDecisionSheet';

const statusOptions = [
  { value: 'pending', label: 'Pending' },
  { value: 'approved', label: 'Approved' },
  { value: 'suspended', label: 'Suspended' },
] as const;

const emptyTextByStatus: Record<OperatorStatus, { title: string; detail: string }> = {
  pending: { title: 'Nobody is waiting', detail: 'New operators appear here as they sign up.' },
  approved: { title: 'No approved operators', detail: 'Approve one from the Pending list.' },
  suspended: { title: 'No suspended operators', detail: 'Operators you suspend appear here.' },
};

export function OperatorList() {
  const [status, setStatus] = useState<OperatorStatus>('pending');
  const [decision, setDecision] = useState<OperatorDecision | null>(null);
  const operators = usePagedLiveData((maxCount) => getOperatorsSource(status, maxCount));
  return (
    <>
      <ChipGroup label="Status" options={statusOptions} value={status} onChange={setStatus} />
      <PagedCardList
        key={status}
        list={operators}
        getKey={({ userId }) => userId}
        renderCard={(operator) => <OperatorCard operator={operator} onDecide={setDecision} />}
        emptyState={
          <EmptyState
            illustration={<EmptyIllustration icon="business-outline" />}
            {...emptyTextByStatus[status]}
          />
        }
      />
      {decision && <OperatorDecisionSheet {...decision} onClose={() => setDecision(null)} />}
    </>
  );
}

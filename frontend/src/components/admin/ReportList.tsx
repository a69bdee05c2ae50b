import type { ProblemReport } from '@farelane/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';

import { usePagedLiveData } from '../../hooks/useLiveData';
import { getReportsSource } from '../../services/sources/adminSources';
import { PagedCardList } from '../data/PagedCardList';
import { EmptyIllustration } from '../illustrations/EmptyIllustration';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/ChipGroup';
import { EmptyState } from '../ui/EmptyState';
import { ReportSummary } from './ReportSummary';

const statusOptions = [
  { value: 'open', label: 'Open' },
  { value: 'resolved', label: 'Resolved' },
] as const;

const emptyTextByStatus = {
  open: { title: 'No open reports', detail: 'Problems that riders report appear here.' },
  resolved: { title: 'No resolved reports', detail: 'Reports you answer appear here.' },
};

const ReportCard = memo(function ReportCard({ report }: { report: ProblemReport }) {
  const navigation = useNavigation();
  const { id: reportId, tripId } = report;
  return (
    <Card onPress={() => navigation.navigate('AdminTrip', { tripId, reportId })}>
      <ReportSummary report={report} maxLineCount={2} />
    </Card>
  );
});

export function ReportList() {
  const [status, setStatus] = useState<ProblemReport['status']>('open');
  const reports = usePagedLiveData((maxCount) => getReportsSource(status, maxCount));
  return (
    <>
      <ChipGroup label="Status" options={statusOptions} value={status} onChange={setStatus} />
      <PagedCardList
        key={status}
        list={reports}
        getKey={({ id }) => id}
        renderCard={(report) => <ReportCard report={report} />}
        emptyState={
          <EmptyState
            illustration={<EmptyIllustration icon="flag-outline" />}
            {...emptyTextByStatus[status]}
          />
        }
      />
    </>
  );
}

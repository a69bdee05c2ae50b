import type { Trip } from '@farelane/domain';
import { useState } from 'react';

import { useLiveData } from '../../hooks/useLiveData';
import { getAllTripReportsSource } from '../../services/sources/adminSources';
import { LoadingState } from '../data/LoadingState';
import { SendButton } from '../data/SendButton';
import { Card } from '../ui/Card';
import { CardListSkeleton } from '../ui/CardListSkeleton';
import { AnswerReportSheet } from './AnswerReportSheet';
import { ReportSummary } from './ReportSummary';

interface TripReportsProps {
  trip: Trip;
  /** The report that led here. It goes first. */
  firstReportId?: string;
}

export function TripReports({ trip, firstReportId }: TripReportsProps) {
  const loadable = useLiveData(getAllTripReportsSource(trip.id));
  const [answeredReportId, setAnsweredReportId] = useState<string | null>(null);
  if (!loadable.data) {
    const skeleton = firstReportId ? <CardListSkeleton cardCount={1} /> : null;
    return <LoadingState loadable={loadable} skeleton={skeleton} />;
  }

  const reports = [
    ...loadable.data.filter(({ id }) => id === firstReportId),
    ...loadable.data.filter(({ id }) => id !== firstReportId),
  ];
  return (
    <>
      {reports.map((report) => (
        <Card key={report.id}>
          <ReportSummary report={report} />
          {report.status === 'open' && (
            <SendButton
              label="Answer report"
              isCompact
              onPress={() => setAnsweredReportId(report.id)}
            />
          )}
        </Card>
      ))}
      {answeredReportId !== null && (
        <AnswerReportSheet
          trip={trip}
          reportId={answeredReportId}
          onClose={() => setAnsweredReportId(null)}
        />
      )}
    </>
  );
}

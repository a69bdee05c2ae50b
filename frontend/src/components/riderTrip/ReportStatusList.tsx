import {
  formatAmount,
  formatDateTime,
  type ProblemReport,
  reportCategoryLabels,
  type Trip,
} from '@farelane/domain';

import { useLiveData } from '../../hooks/useLiveData';
import { getRiderReportsSource } from '../../services/sources/riderReportSources';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

/** The trip's problem reports, with the admin's answers. */
export function ReportStatusList({ trip }: { trip: Trip }) {
  const hasReports = trip.timeline.some(({ kind }) => kind === 'problemReported');
  const { data: reports = [] } = useLiveData(hasReports ? getRiderReportsSource(trip) : null);
  return reports.map((report) => <ReportCard key={report.id} report={report} />);
}

function ReportCard({ report }: { report: ProblemReport }) {
  const isOpen = report.status === 'open';
  return (
    <Card variant="outlined" gap="sm">
      <Row gap="sm" justify="space-between" canWrap>
        <Text variant="bodyStrong">{reportCategoryLabels[report.category]}</Text>
        {isOpen ? (
          <Badge tone="warning" icon="time-outline" label="In review" />
        ) : (
          <Badge tone="success" icon="checkmark" label="Answered" />
        )}
      </Row>
      <Text variant="detail" color="secondaryText">
        Reported {formatDateTime(report.createdAt)}.{isOpen && ' We’ll answer here.'}
      </Text>
      {report.response ? <Text>{report.response}</Text> : null}
      {report.refundAmount > 0 && (
        <Text variant="label" color="success">
          {formatAmount(report.refundAmount)} refund granted
        </Text>
      )}
    </Card>
  );
}

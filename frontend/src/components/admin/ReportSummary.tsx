import {
  formatAmount,
  formatDateTime,
  type ProblemReport,
  reportCategoryLabels,
} from '@farelane/domain';

import type { StatusBadge } from '../trips/statusBadges';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

function getReportBadge({ status, category }: ProblemReport): StatusBadge {
  if (status === 'resolved') return { label: 'Resolved', tone: 'success', icon: 'checkmark' };
  return category === 'safety'
    ? { label: 'Urgent', tone: 'danger', icon: 'warning-outline' }
    : { label: 'Open', tone: 'warning', icon: 'time-outline' };
}

const formatOutcome = ({ refundAmount }: ProblemReport): string =>
  refundAmount > 0
    ? `Answered with a ${formatAmount(refundAmount)} refund`
    : 'Answered without a refund';

interface ReportSummaryProps {
  report: ProblemReport;
  /** Truncates the rider's text and the answer, for a list. */
  maxLineCount?: number;
}

/** The content of a report's card. */
export function ReportSummary({ report, maxLineCount }: ReportSummaryProps) {
  const { description, response } = report;
  return (
    <>
      <Row gap="sm" justify="space-between" canWrap>
        <Badge {...getReportBadge(report)} />
        <Text variant="detail" color="secondaryText">
          {formatDateTime(report.createdAt)}
        </Text>
      </Row>
      <Stack gap="xs">
        <Text variant="section">{reportCategoryLabels[report.category]}</Text>
        {description ? <Text numberOfLines={maxLineCount}>{description}</Text> : null}
      </Stack>
      {report.status === 'resolved' && (
        <Card variant="inset" gap="xs" padding="md">
          <Text variant="label">{formatOutcome(report)}</Text>
          {response ? (
            <Text variant="detail" color="secondaryText" numberOfLines={maxLineCount}>
              {response}
            </Text>
          ) : null}
        </Card>
      )}
    </>
  );
}

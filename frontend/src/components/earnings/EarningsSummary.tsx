import { type DailyEarnings, formatAmount, formatCount } from '@farelane/domain';

import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { Divider } from '../ui/Divider';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { EarningsChart } from './EarningsChart';
import { getChartRange, isInRange, listDayTotals, type Period } from './earningsPeriod';

interface EarningsSummaryProps {
  period: Period;
  /** The stored days of `getChartRange(period)`. */
  earnings: DailyEarnings[];
}

export function EarningsSummary({ period, earnings }: EarningsSummaryProps) {
  const chartDays = listDayTotals(getChartRange(period), earnings);
  const periodDays = chartDays.filter(({ start }) => isInRange(start, period));
  const sumField = (field: 'fareTotal' | 'refundTotal' | 'tripCount') =>
    periodDays.reduce((total, day) => total + day[field], 0);
  const fareTotal = sumField('fareTotal');
  const refundTotal = sumField('refundTotal');

  return (
    <Card>
      <Stack gap="none" align="center" accessible>
        <Text variant="amount">{formatAmount(fareTotal - refundTotal)}</Text>
        <Text variant="detail" color="secondaryText">
          Earned from {formatCount(sumField('tripCount'), 'trip')}
        </Text>
      </Stack>
      <EarningsChart days={chartDays} selectedRange={period} />
      <Divider />
      <DetailRow label="Fares" value={formatAmount(fareTotal)} />
      <DetailRow label="Refunds" value={formatAmount(-refundTotal)} />
    </Card>
  );
}

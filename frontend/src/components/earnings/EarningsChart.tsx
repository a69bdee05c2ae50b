import { formatAmount, formatDate, formatInRegion } from '@farelane/domain';
import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import type { TimeRange } from '../../services/sources/earningsSources';
import { Divider } from '../ui/Divider';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { type DayTotals, getNetAmount, isInRange } from './earningsPeriod';

const CHART_HEIGHT = 112;
const MIN_BAR_HEIGHT = 3;
const DAYS_PER_WEEK = 7;

interface EarningsChartProps {
  days: DayTotals[];
  /** The bars outside it are dimmed. */
  selectedRange: TimeRange;
}

export function EarningsChart({ days, selectedRange }: EarningsChartProps) {
  const styles = useStyles();
  const maxAmount = Math.max(...days.map(getNetAmount));
  const isWeek = days.length === DAYS_PER_WEEK;
  const labelledDays = isWeek ? days : days.filter((_, index) => index % DAYS_PER_WEEK === 0);

  function renderBar(day: DayTotals) {
    const amount = getNetAmount(day);
    const height = Math.max(MIN_BAR_HEIGHT, (amount / Math.max(1, maxAmount)) * CHART_HEIGHT);
    const isSelected = amount > 0 && isInRange(day.start, selectedRange);
    return (
      <View
        key={day.start}
        accessible
        role="img"
        aria-label={`${formatDate(day.start)}: ${formatAmount(amount)}`}
        style={styles.column}
      >
        <View style={[styles.bar, isSelected && styles.selectedBar, { height }]} />
      </View>
    );
  }

  return (
    <Stack gap="xs">
      {maxAmount > 0 && (
        <Row gap="sm" aria-hidden>
          <Stack isFlexible>
            <Divider />
          </Stack>
          <Text variant="caption" color="secondaryText">
            Best day {formatAmount(maxAmount)}
          </Text>
        </Row>
      )}
      <Row gap="none" align="stretch" style={maxAmount > 0 && styles.plot}>
        {days.map(renderBar)}
      </Row>
      <Row gap="none" aria-hidden>
        {labelledDays.map(({ start }, index) => (
          <Text
            key={start}
            variant="caption"
            color="secondaryText"
            align={isWeek ? 'center' : 'left'}
            maxFontSizeMultiplier={1.2}
            numberOfLines={1}
            style={{
              flex: isWeek ? 1 : Math.min(DAYS_PER_WEEK, days.length - index * DAYS_PER_WEEK),
            }}
          >
            {formatInRegion(start, isWeek ? 'EEE' : 'd')}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  plot: { height: CHART_HEIGHT },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    width: '66%',
    borderTopLeftRadius: spacing.sm,
    borderTopRightRadius: spacing.sm,
    backgroundColor: colors.border,
  },
  selectedBar: { backgroundColor: colors.primary },
}));

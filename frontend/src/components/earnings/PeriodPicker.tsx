import { MINUTE_MS } from '@farelane/domain';

import { useServerNow } from '../../hooks/useServerTime';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { formatPeriod, getPeriod, type Period } from './earningsPeriod';

const UNIT_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

interface PeriodPickerProps {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodPicker({ period, onChange }: PeriodPickerProps) {
  const now = useServerNow(MINUTE_MS);
  const { unit, start, end } = period;
  return (
    <Stack>
      <SegmentedControl
        label="Period"
        options={UNIT_OPTIONS}
        value={unit}
        onChange={(nextUnit) => onChange(getPeriod(nextUnit, Math.min(now, end - 1)))}
      />
      <Row>
        <IconButton
          icon="chevron-back"
          label={`Previous ${unit}`}
          onPress={() => onChange(getPeriod(unit, start - 1))}
        />
        <Text variant="section" align="center" aria-live="polite" isFlexible>
          {formatPeriod(period, now)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={`Next ${unit}`}
          isDisabled={end > now}
          onPress={() => onChange(getPeriod(unit, end))}
        />
      </Row>
    </Stack>
  );
}

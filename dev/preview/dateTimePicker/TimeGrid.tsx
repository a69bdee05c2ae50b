import { formatTime, getStartOfDay, HOUR_MS, MINUTE_MS } from '@farelane/domain';

import { Chip } from '../../../frontend/src/components/ui/Chip';
import { Row } from '../../../frontend/src/components/ui/Row';
import { Stack } from '../../../frontend/src/components/ui/Stack';
import { Text } from '../../../frontend/src/components/ui/Text';
import { GridCell } from './GridCell';

const HOURS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
const MINUTES = [0, 5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55];
const COLUMN_COUNT = 6;

interface TimeGridProps {
  value: number;
  onChange: (value: number) => void;
}

export function TimeGrid({ value, onChange }: TimeGridProps) {
  const startOfDay = getStartOfDay(value);
  const hour = Math.floor((value - startOfDay) / HOUR_MS);
  const minute = Math.floor((value - startOfDay) / MINUTE_MS) % 60;
  const periodStartHour = hour < 12 ? 0 : 12;

  function changeTime(nextHour: number, nextMinute: number) {
    onChange(startOfDay + nextHour * HOUR_MS + nextMinute * MINUTE_MS);
  }

  return (
    <Stack gap="sm">
      <Row gap="sm">
        <Text variant="hero" isTabular isFlexible>
          {formatTime(value)}
        </Text>
        <Chip label="AM" isSelected={hour < 12} onPress={() => changeTime(hour % 12, minute)} />
        <Chip
          label="PM"
          isSelected={hour >= 12}
          onPress={() => changeTime((hour % 12) + 12, minute)}
        />
      </Row>
      <Text variant="caption" color="secondaryText">
        Hour
      </Text>
      <Row gap="none" canWrap role="radiogroup" aria-label="Hour">
        {HOURS.map((clockHour) => (
          <GridCell
            key={clockHour}
            text={String(clockHour)}
            label={`Hour ${clockHour}`}
            columnCount={COLUMN_COUNT}
            isSelected={clockHour % 12 === hour % 12}
            onPress={() => changeTime(periodStartHour + (clockHour % 12), minute)}
          />
        ))}
      </Row>
      <Text variant="caption" color="secondaryText">
        Minute
      </Text>
      <Row gap="none" canWrap role="radiogroup" aria-label="Minute">
        {MINUTES.map((clockMinute) => (
          <GridCell
            key={clockMinute}
            text={String(clockMinute).padStart(2, '0')}
            label={`Minute ${clockMinute}`}
            columnCount={COLUMN_COUNT}
            isSelected={clockMinute === minute}
            onPress={() => changeTime(hour, clockMinute)}
          />
        ))}
      </Row>
    </Stack>
  );
}

import {
  combineDateAndTime,
  countCalendarDaysBetween,
  DAY_MS,
  formatDate,
  formatInRegion,
  formatMonth,
  getStartOfMonth,
  getStartOfWeek,
} from '@farelane/domain';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../../frontend/src/components/ui/IconButton';
import { Row } from '../../../frontend/src/components/ui/Row';
import { Stack } from '../../../frontend/src/components/ui/Stack';
import { Text } from '../../../frontend/src/components/ui/Text';
import { GridCell } from './GridCell';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

interface CalendarProps {
  value: number;
  minimum?: number;
  maximum?: number;
  onChange: (value: number) => void;
}

export function Calendar({
  value,
  minimum = -Infinity,
  maximum = Infinity,
  onChange,
}: CalendarProps) {
  const [month, setMonth] = useState(() => getStartOfMonth(value));
  const nextMonth = getStartOfMonth(month, 1);
  const leadingDayCount = countCalendarDaysBetween(getStartOfWeek(month), month);
  const days = Array.from(
    { length: countCalendarDaysBetween(month, nextMonth) },
    (_, index) => month + index * DAY_MS,
  );

  return (
    <Stack gap="sm">
      <Row gap="none">
        <Text variant="section" isFlexible>
          {formatMonth(month)}
        </Text>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          variant="plain"
          color="primary"
          isDisabled={month <= minimum}
          onPress={() => setMonth(getStartOfMonth(month, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          variant="plain"
          color="primary"
          isDisabled={nextMonth > maximum}
          onPress={() => setMonth(nextMonth)}
        />
      </Row>
      <Row gap="none" aria-hidden>
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="caption" color="secondaryText" align="center" isFlexible>
            {weekday}
          </Text>
        ))}
      </Row>
      <Row gap="none" canWrap role="radiogroup" aria-label="Day">
        <View style={{ width: `${(100 * leadingDayCount) / WEEKDAYS.length}%` }} />
        {days.map((day) => (
          <GridCell
            key={day}
            text={formatInRegion(day, 'd')}
            label={formatDate(day)}
            columnCount={WEEKDAYS.length}
            isSelected={countCalendarDaysBetween(day, value) === 0}
            isDisabled={day + DAY_MS <= minimum || day > maximum}
            onPress={() => onChange(combineDateAndTime(day, value))}
          />
        ))}
      </Row>
    </Stack>
  );
}

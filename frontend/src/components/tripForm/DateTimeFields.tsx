import { type EpochMs, formatDate, formatTime } from '@farelane/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useAdapters } from '../../adapters/AdaptersContext';
import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';
import { FieldMessage } from '../ui/FieldMessage';
import { PressableField } from '../ui/PressableField';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';

interface DateTimeFieldsProps {
  name: 'Pickup' | 'Return';
  value: EpochMs;
  minimum: EpochMs;
  maximum: EpochMs;
  isLabelHidden?: boolean;
  error?: string;
  onChange: (value: EpochMs) => void;
}

export function DateTimeFields({
  name,
  value,
  minimum,
  maximum,
  isLabelHidden,
  error,
  onChange,
}: DateTimeFieldsProps) {
  const { DateTimePicker } = useAdapters();
  const hasIcons = !useIsCompactWidth();
  const [openMode, setOpenMode] = useState<'date' | 'time' | null>(null);
  const fields = [
    { mode: 'date', icon: 'calendar-clear-outline', text: formatDate(value) },
    { mode: 'time', icon: 'time-outline', text: formatTime(value) },
  ] as const;

  return (
    <Stack gap="xs">
      <Row gap="sm" align="stretch">
        {fields.map(({ mode, icon, text }) => (
          <PressableField
            key={mode}
            label={`${name} ${mode}`}
            value={text}
            icon={hasIcons ? icon : undefined}
            isLabelHidden={isLabelHidden}
            hasError={Boolean(error)}
            isFlexible
            onPress={() => {
              Keyboard.dismiss();
              setOpenMode(mode);
            }}
          />
        ))}
      </Row>
      <FieldMessage error={error} />
      {openMode && (
        <DateTimePicker
          title={`${name} ${openMode}`}
          mode={openMode}
          value={value}
          minimum={minimum}
          maximum={maximum}
          onConfirm={(newValue) => {
            setOpenMode(null);
            onChange(newValue);
          }}
          onCancel={() => setOpenMode(null)}
        />
      )}
    </Stack>
  );
}

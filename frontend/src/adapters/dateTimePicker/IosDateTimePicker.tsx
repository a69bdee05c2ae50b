import { region } from '@farelane/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import type { DateTimePickerProps } from '../types';
import { getDateBounds } from './getDateBounds';
import { PickerModal } from './PickerModal';

export function IosDateTimePicker(props: DateTimePickerProps) {
  const { title, mode, value, onConfirm, onCancel } = props;
  const { colors, isDark } = useTheme();
  const [selection, setSelection] = useState(() => new Date(value));
  return (
    <PickerModal title={title} onDone={() => onConfirm(selection.getTime())} onCancel={onCancel}>
      <DateTimePicker
        {...getDateBounds(props)}
        testID="date-time-picker"
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selection}
        timeZoneName={region.timeZone}
        locale={region.locale}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setSelection(date)}
        style={styles.picker}
      />
    </PickerModal>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });

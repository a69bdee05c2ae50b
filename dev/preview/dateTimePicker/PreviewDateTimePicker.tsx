import { useState } from 'react';

import { PickerModal } from '../../../frontend/src/adapters/dateTimePicker/PickerModal';
import type { DateTimePickerProps } from '../../../frontend/src/adapters/types';
import { Calendar } from './Calendar';
import { TimeGrid } from './TimeGrid';

export function PreviewDateTimePicker(props: DateTimePickerProps) {
  const { title, mode, value, minimum, maximum, onConfirm, onCancel } = props;
  const [selection, setSelection] = useState(value);
  return (
    <PickerModal title={title} onDone={() => onConfirm(selection)} onCancel={onCancel}>
      {mode === 'date' ? (
        <Calendar value={selection} minimum={minimum} maximum={maximum} onChange={setSelection} />
      ) : (
        <TimeGrid value={selection} onChange={setSelection} />
      )}
    </PickerModal>
  );
}

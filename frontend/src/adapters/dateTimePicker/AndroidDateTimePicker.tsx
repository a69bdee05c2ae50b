import { region } from '@farelane/domain';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../types';
import { getDateBounds } from './getDateBounds';

/** Opens the dialog once per mode. The library's component would reset it on every re-render. */
export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const { mode } = props;
  const confirmValue = useEffectEvent((date: Date) => props.onConfirm(date.getTime()));
  const cancelSelection = useEffectEvent(() => props.onCancel());
  const getInitialOptions = useEffectEvent(() => ({
    value: new Date(props.value),
    ...getDateBounds(props),
  }));

  useEffect(() => {
    let isOpen = true;
    DateTimePickerAndroid.open({
      ...getInitialOptions(),
      mode,
      timeZoneName: region.timeZone,
      onValueChange: (_event, date) => confirmValue(date),
      onDismiss: () => {
        // The clean-up below also dismisses the dialog, which is not the user's choice.
        if (isOpen) {
          cancelSelection();
        }
      },
      onError: () => cancelSelection(),
    });
    return () => {
      isOpen = false;
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

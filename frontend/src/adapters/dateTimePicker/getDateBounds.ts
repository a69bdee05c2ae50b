import { DAY_MS, getStartOfDay } from '@farelane/domain';

import type { DateTimePickerProps } from '../types';

/** Widens the bounds to whole days, because iOS silently moves a selection that is outside them. */
export function getDateBounds({ mode, minimum, maximum }: DateTimePickerProps) {
  if (mode === 'time') {
    return {};
  }
  return {
    minimumDate: minimum === undefined ? undefined : new Date(getStartOfDay(minimum)),
    maximumDate: maximum === undefined ? undefined : new Date(getStartOfDay(maximum) + DAY_MS - 1),
  };
}

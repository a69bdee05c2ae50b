import {
  type DailyEarnings,
  DAY_MS,
  type EpochMs,
  formatInRegion,
  formatMonth,
  formatRelativeDate,
  getDayKey,
  getStartOfDay,
  getStartOfMonth,
  getStartOfWeek,
  type MinorUnits,
} from '@farelane/domain';

import type { TimeRange } from '../../services/sources/earningsSources';

export type PeriodUnit = 'day' | 'week' | 'month';

export interface Period extends TimeRange {
  unit: PeriodUnit;
}

export interface DayTotals extends Omit<DailyEarnings, 'dayKey'> {
  start: EpochMs;
}

/** The day, week or month that holds `time`. */
export function getPeriod(unit: PeriodUnit, time: EpochMs): Period {
  if (unit === 'month')
    return { unit, start: getStartOfMonth(time), end: getStartOfMonth(time, 1) };
  const start = unit === 'day' ? getStartOfDay(time) : getStartOfWeek(time);
  return { unit, start, end: start + (unit === 'day' ? 1 : 7) * DAY_MS };
}

/** A single day is charted within its week. */
export const getChartRange = (period: Period): TimeRange =>
  period.unit === 'day' ? getPeriod('week', period.start) : period;

export const isInRange = (time: EpochMs, { start, end }: TimeRange): boolean =>
  time >= start && time < end;

export function formatPeriod(period: Period, now: EpochMs): string {
  if (period.unit === 'day') return formatRelativeDate(period.start, now);
  if (period.unit === 'month') return formatMonth(period.start);
  if (isInRange(now, period)) return 'This week';
  return [period.start, period.end - 1].map((time) => formatInRegion(time, 'd MMM')).join(' to ');
}

/** One entry for each day of `range`, with zeros where nothing is stored. */
export function listDayTotals(range: TimeRange, earnings: DailyEarnings[]): DayTotals[] {
  return Array.from({ length: (range.end - range.start) / DAY_MS }, (_, index) => {
    const start = range.start + index * DAY_MS;
    const dayKey = getDayKey(start);
    const stored = earnings.find((day) => day.dayKey === dayKey);
    const { fareTotal = 0, refundTotal = 0, tripCount = 0 } = stored ?? {};
    return { start, fareTotal, refundTotal, tripCount };
  });
}

export const getNetAmount = (day: DayTotals): MinorUnits => day.fareTotal - day.refundTotal;

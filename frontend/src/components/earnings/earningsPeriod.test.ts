import { getDayKey } from '@farelane/domain';

import { SAMPLE_NOW } from '../../../../test/support/builders/samples';
import { formatPeriod, getChartRange, getPeriod, listDayTotals } from './earningsPeriod';

test.each([
  ['day', '2027-01-16', '2027-01-17'],
  ['week', '2027-01-11', '2027-01-18'],
  ['month', '2027-01-01', '2027-02-01'],
])('the %s runs from %s up to %s', (unit, expectedStart, expectedEnd) => {
  const { start, end } = getPeriod(unit, SAMPLE_NOW);
  expect([getDayKey(start), getDayKey(end)]).toEqual([expectedStart, expectedEnd]);
});

test('a day is charted within its week, with zeros for days without earnings', () => {
  const earnings = [{ dayKey: '2027-01-12', fareTotal: 2900_00, refundTotal: 0, tripCount: 1 }];
  const days = listDayTotals(getChartRange(getPeriod('day', SAMPLE_NOW)), earnings);
  expect(days.map(({ fareTotal }) => fareTotal)).toEqual([0, 2900_00, 0, 0, 0, 0, 0]);
});

test('an earlier week is named by its first and last day', () => {
  const previousWeek = getPeriod('week', getPeriod('week', SAMPLE_NOW).start - 1);
  expect(formatPeriod(previousWeek, SAMPLE_NOW)).toBe('4 Jan to 10 Jan');
});

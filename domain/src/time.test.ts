import { execFileSync } from 'node:child_process';

import {
  combineDateAndTime,
  countCalendarDaysBetween,
  DAY_MS,
  formatAge,
  formatCountdown,
  formatDateTime,
  formatDuration,
  formatRelativeDate,
  formatRelativeDateTime,
  getDayKey,
  getStartOfDay,
  getStartOfMonth,
  getStartOfWeek,
  HOUR_MS,
  MINUTE_MS,
} from './time';

const parseRegionTime = (text: string) => Date.parse(`${text}+05:30`);
const NOW = parseRegionTime('2027-01-16T09:30');

// Jest cannot change the zone of its own process.
function evaluateInZone(timeZone: string, expression: string): string {
  const script = `const time = require('./time.ts'); process.stdout.write(String(${expression}))`;
  return execFileSync(process.execPath, ['--import', 'tsx', '--eval', script], {
    cwd: __dirname,
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
}

describe('on a phone set to London time', () => {
  test('15 March 00:30 is stored as 14 March 19:00 UTC', () => {
    const date = parseRegionTime('2027-03-15T00:10');
    const clockTime = parseRegionTime('2027-01-16T00:30');

    expect(evaluateInZone('Europe/London', `time.combineDateAndTime(${date}, ${clockTime})`)).toBe(
      String(Date.UTC(2027, 2, 14, 19)),
    );
  });

  test('14 March 19:00 UTC is shown as 15 March 00:30', () => {
    expect(evaluateInZone('Europe/London', 'time.formatDateTime(Date.UTC(2027, 2, 14, 19))')).toBe(
      'Mon 15 Mar, 12:30 AM',
    );
  });

  test('the hour that London skips for summer time is still shown', () => {
    const time = parseRegionTime('2027-03-28T01:30');

    expect(evaluateInZone('Europe/London', `time.formatTime(${time})`)).toBe('1:30 AM');
  });
});

test('formatDateTime uses the region zone', () => {
  expect(formatDateTime(Date.UTC(2027, 0, 16, 2))).toBe('Sat 16 Jan, 7:30 AM');
});

test.each([
  ['2027-01-16T23:59:59.999', '2027-01-16'],
  ['2027-01-17T00:00', '2027-01-17'],
])('getDayKey of %s is %s', (text, expectedKey) => {
  expect(getDayKey(parseRegionTime(text))).toBe(expectedKey);
});

test('getStartOfDay is midnight in the region', () => {
  expect(getStartOfDay(NOW)).toBe(parseRegionTime('2027-01-16T00:00'));
});

test('getStartOfWeek of a Sunday is the Monday before it', () => {
  expect(getStartOfWeek(NOW + DAY_MS)).toBe(parseRegionTime('2027-01-11T00:00'));
});

test('getStartOfMonth steps back across a year', () => {
  expect(getStartOfMonth(NOW, -1)).toBe(parseRegionTime('2026-12-01T00:00'));
});

test('countCalendarDaysBetween counts midnights', () => {
  const beforeMidnight = parseRegionTime('2027-01-16T23:59');

  expect(countCalendarDaysBetween(beforeMidnight, beforeMidnight + MINUTE_MS)).toBe(1);
});

test('combineDateAndTime takes the day of one and the clock time of the other', () => {
  expect(combineDateAndTime(parseRegionTime('2027-02-01T23:00'), NOW)).toBe(
    parseRegionTime('2027-02-01T09:30'),
  );
});

test.each([
  [-2, 'Thu 14 Jan'],
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
  [2, 'Mon 18 Jan'],
])('formatRelativeDate writes a day offset of %i as %s', (dayOffset, expectedText) => {
  expect(formatRelativeDate(NOW + dayOffset * DAY_MS, NOW)).toBe(expectedText);
});

test('formatRelativeDateTime adds the clock time to the relative day', () => {
  expect(formatRelativeDateTime(NOW + DAY_MS, NOW)).toBe('Tomorrow, 9:30 AM');
});

test.each([
  [-5000, '0:00'],
  [1, '0:01'],
  [HOUR_MS - 1000, '59:59'],
  [HOUR_MS, '1:00:00'],
])('formatCountdown writes %i ms as %s', (remainingMs, expectedText) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText);
});

test.each([
  [0, '1 min'],
  [59.4, '59 min'],
  [59.5, '1 h'],
  [190, '3 h 10 min'],
])('formatDuration writes %d minutes as %s', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});

test.each([
  [-MINUTE_MS, 'just now'],
  [4999, 'just now'],
  [5000, '5 seconds ago'],
  [MINUTE_MS, '1 min ago'],
  [HOUR_MS, '1 h ago'],
  [DAY_MS, 'Fri 15 Jan'],
])('formatAge writes %i ms as %s', (ageMs, expectedText) => {
  expect(formatAge(NOW - ageMs, NOW)).toBe(expectedText);
});

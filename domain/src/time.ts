import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

import { region } from './region';

/** Milliseconds since the Unix epoch, UTC. Every stored or transmitted time has this form. */
export type EpochMs = number;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const REGION_OFFSET_MS = region.utcOffsetMinutes * MINUTE_MS;

/** A date whose getters read the region's wall clock, whatever the device's zone is. */
const toRegionDate = (time: EpochMs): Date => new UTCDateMini(time + REGION_OFFSET_MS);
const fromRegionDate = (date: Date): EpochMs => date.getTime() - REGION_OFFSET_MS;

/** Formats in the region's zone with a date-fns pattern. */
export const formatInRegion = (time: EpochMs, pattern: string): string =>
  format(toRegionDate(time), pattern);

/** "Sat 16 Jan" */
export const formatDate = (time: EpochMs): string => formatInRegion(time, 'EEE d MMM');
/** "7:30 AM" */
export const formatTime = (time: EpochMs): string => formatInRegion(time, 'h:mm a');
/** "Sat 16 Jan, 7:30 AM" */
export const formatDateTime = (time: EpochMs): string => `${formatDate(time)}, ${formatTime(time)}`;
/** "January 2027" */
export const formatMonth = (time: EpochMs): string => formatInRegion(time, 'MMMM yyyy');
/** "2027-01-16": sorts in time order, and identifies a day's earnings. */
export const getDayKey = (time: EpochMs): string => lightFormat(toRegionDate(time), 'yyyy-MM-dd');

export const getStartOfDay = (time: EpochMs): EpochMs =>
  fromRegionDate(startOfDay(toRegionDate(time)));
/** Weeks start on Monday. */
export const getStartOfWeek = (time: EpochMs): EpochMs =>
  fromRegionDate(startOfISOWeek(toRegionDate(time)));
export const getStartOfMonth = (time: EpochMs, monthOffset = 0): EpochMs =>
  fromRegionDate(addMonths(startOfMonth(toRegionDate(time)), monthOffset));

export const countCalendarDaysBetween = (from: EpochMs, to: EpochMs): number =>
  (getStartOfDay(to) - getStartOfDay(from)) / DAY_MS;

/** The day of `date` at the clock time of `time`. */
export const combineDateAndTime = (date: EpochMs, time: EpochMs): EpochMs =>
  getStartOfDay(date) + (time - getStartOfDay(time));

/** "Today", "Tomorrow", "Yesterday" or "Sat 16 Jan" */
export function formatRelativeDate(time: EpochMs, now: EpochMs): string {
  const dayOffset = countCalendarDaysBetween(now, time);
  return ['Yesterday', 'Today', 'Tomorrow'][dayOffset + 1] ?? formatDate(time);
}

/** "Today, 7:30 AM" */
export const formatRelativeDateTime = (time: EpochMs, now: EpochMs): string =>
  `${formatRelativeDate(time, now)}, ${formatTime(time)}`;

/** "1:42:10" or "12:48"; never negative. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** "6 min", "3 h" or "3 h 10 min" */
export function formatDuration(totalMinutes: number): string {
  const roundedMinutes = Math.max(1, Math.round(totalMinutes));
  const hours = Math.floor(roundedMinutes / 60);
  const minutes = roundedMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "just now", "8 seconds ago", "4 min ago", "2 h ago", then the date. */
export function formatAge(time: EpochMs, now: EpochMs): string {
  const ageMs = now - time;
  if (ageMs < 5 * SECOND_MS) return 'just now';
  if (ageMs < MINUTE_MS) return `${Math.floor(ageMs / SECOND_MS)} seconds ago`;
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return formatDate(time);
}

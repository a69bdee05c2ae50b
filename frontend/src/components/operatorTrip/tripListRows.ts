import {
  type EpochMs,
  formatCount,
  formatRelativeDate,
  getDayKey,
  type Trip,
} from '@farelane/domain';

type TripListRow =
  | { type: 'heading'; key: string; title: string; detail: string | null }
  | { type: 'trip'; key: string; trip: Trip };

const toTripRow = (trip: Trip): TripListRow => ({ type: 'trip', key: trip.id, trip });

/** Active trips under the day of their pickup, then past trips. Both lists keep their order. */
export function buildTripListRows(
  activeTrips: Trip[],
  pastTrips: Trip[],
  now: EpochMs,
): TripListRow[] {
  // A trip that has just ended can be in both lists for one render.
  const pastTripIds = new Set(pastTrips.map((trip) => trip.id));
  const dayByKey = new Map<string, { title: string; trips: Trip[] }>();
  for (const trip of activeTrips.filter(({ id }) => !pastTripIds.has(id))) {
    const key = getDayKey(trip.pickupAt);
    const day = dayByKey.get(key) ?? { title: formatRelativeDate(trip.pickupAt, now), trips: [] };
    day.trips.push(trip);
    dayByKey.set(key, day);
  }

  const rows = [...dayByKey].flatMap(([key, { title, trips }]): TripListRow[] => [
    { type: 'heading', key, title, detail: formatCount(trips.length, 'trip') },
    ...trips.map(toTripRow),
  ]);
  if (pastTrips.length === 0) return rows;
  return [
    ...rows,
    { type: 'heading', key: 'past', title: 'Past trips', detail: null },
    ...pastTrips.map(toTripRow),
  ];
}

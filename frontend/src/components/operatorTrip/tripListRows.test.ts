import { DAY_MS, HOUR_MS } from '@farelane/domain';

import { buildTrip } from '../../../../test/support/builders/documents';
import { SAMPLE_NOW } from '../../../../test/support/builders/samples';
import { buildTripListRows } from './tripListRows';

const buildTripIn = (id: string, leadMs: number) =>
  buildTrip({ id, pickupAt: SAMPLE_NOW + leadMs });

const listRowNames = (activeTrips, pastTrips) =>
  buildTripListRows(activeTrips, pastTrips, SAMPLE_NOW).map((row) =>
    row.type === 'heading' ? row.title : row.trip.id,
  );

test('groups active trips by the day of their pickup', () => {
  const trips = [
    buildTripIn('a', HOUR_MS),
    buildTripIn('b', 2 * HOUR_MS),
    buildTripIn('c', DAY_MS),
  ];

  expect(listRowNames(trips, [])).toEqual(['Today', 'a', 'b', 'Tomorrow', 'c']);
});

test('shows a trip that is in both lists once, as past', () => {
  const trip = buildTripIn('a', HOUR_MS);

  expect(listRowNames([trip], [trip])).toEqual(['Past trips', 'a']);
});

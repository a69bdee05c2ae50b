import { DAY_MS, durations, HOUR_MS } from '@farelane/domain';

import { buildRequest, buildTrip } from '../../../../test/support/builders/documents';
import { KORAMANGALA, MYSORE_PALACE, SAMPLE_NOW } from '../../../../test/support/builders/samples';
import { fromExactPlace } from '../../store/placeChoice';
import { getDefaultValues, getRepeatValues, refreshStalePickup } from './tripFormValues';

const details = {
  route: { pickup: fromExactPlace(KORAMANGALA), dropoff: fromExactPlace(MYSORE_PALACE) },
  passenger: null,
};
const buildDraft = (pickupAt: number) => ({ ...getDefaultValues(SAMPLE_NOW), pickupAt });

test('a draft that can still be sent keeps its time', () => {
  const draft = buildDraft(SAMPLE_NOW + durations.minPickupLead);

  expect(refreshStalePickup(draft, SAMPLE_NOW)).toEqual(draft);
});

test('a draft that is too soon moves to the default time and is flagged', () => {
  const draft = buildDraft(SAMPLE_NOW + durations.minPickupLead - 1);

  expect(refreshStalePickup(draft, SAMPLE_NOW)).toMatchObject({
    pickupAt: SAMPLE_NOW + HOUR_MS,
    isPickupMoved: true,
  });
});

test('a repeated round trip starts at the default time and keeps its length', () => {
  const pickupAt = SAMPLE_NOW - 10 * DAY_MS;
  const returnAt = pickupAt + 2 * DAY_MS;
  const trip = buildTrip({ status: 'completed', tripType: 'round', pickupAt, returnAt });

  expect(getRepeatValues(trip, details, SAMPLE_NOW)).toMatchObject({
    pickupAt: SAMPLE_NOW + HOUR_MS,
    returnAt: SAMPLE_NOW + HOUR_MS + 2 * DAY_MS,
  });
});

test('a repeated request whose pickup is still ahead keeps its time and note', () => {
  const request = buildRequest({
    status: 'expired',
    pickupAt: SAMPLE_NOW + DAY_MS,
    note: 'Gate 2',
  });

  expect(getRepeatValues(request, details, SAMPLE_NOW)).toMatchObject({
    pickupAt: request.pickupAt,
    note: 'Gate 2',
  });
});

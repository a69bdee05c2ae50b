import { durations } from '@farelane/domain';

import { buildTrip } from '../../../../test/support/builders/documents';
import { SAMPLE_NOW } from '../../../../test/support/builders/samples';
import { describeLiveStatus, describeRefund, describeStage, getTripProgress } from './tripWording';

const buildPing = (at: number) => ({
  tripId: 'trip',
  deviceId: 'phone',
  lat: 12.947,
  lng: 77.612,
  heading: null,
  at,
});

describe('describeLiveStatus', () => {
  const trip = buildTrip({ status: 'enRoute' });

  test('gives an ETA until the position is stale', () => {
    const ping = buildPing(SAMPLE_NOW - durations.stalePosition);
    expect(describeLiveStatus(trip, ping, SAMPLE_NOW)).toMatchObject({
      eta: '6 min',
      signalNotice: null,
    });
  });

  test('gives the age of a stale position in place of an ETA', () => {
    const ping = buildPing(SAMPLE_NOW - durations.stalePosition - 1);
    expect(describeLiveStatus(trip, ping, SAMPLE_NOW)).toMatchObject({
      eta: null,
      signalNotice: 'Car last seen 45 seconds ago',
    });
  });

  test('expects no position during the stay of a round trip', () => {
    const stayingTrip = buildTrip({ status: 'inProgress', leg: 'stay', tripType: 'round' });
    expect(describeLiveStatus(stayingTrip, undefined, SAMPLE_NOW).signalNotice).toBeNull();
  });
});

test('does not call a distant stop an arrival', () => {
  const trip = buildTrip({ status: 'enRoute', arrivedAt: SAMPLE_NOW, arrivalDistanceKm: 8 });
  expect(describeStage(trip, SAMPLE_NOW).title).toBe('Ravi may be at the wrong place');
});

test.each(['oneWay', 'round'] as const)(
  'a completed %s trip is on the step "Completed"',
  (tripType) => {
    const progress = getTripProgress(buildTrip({ status: 'completed', tripType }));
    expect(progress?.steps[progress.currentIndex]).toBe('Completed');
  },
);

test('does not show a refund that is due as paid', () => {
  const trip = buildTrip({ refundStatus: 'due', refundAmount: 1450_00 });
  expect(describeRefund(trip)?.title).toBe('₹1,450 refund on its way');
});

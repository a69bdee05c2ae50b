import { DAY_MS } from '@farelane/domain';

import { MAX_COMMENT_COUNT } from '../../../backend/src/services/ratings/getOperatorReviews';
import { createTestBackend, type TestBackend } from '../../support/backend/createTestBackend';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { type Booking, createBooking } from '../../support/scenarios/createBooking';

let backend: TestBackend;

beforeEach(() => {
  backend = createTestBackend();
});

const rateTrip = ({ rider, tripId }: Booking, stars: 1 | 2 | 3 | 4 | 5, comment?: string) =>
  rider.run('rateTrip', { tripId, stars, comment });

describe('rateTrip', () => {
  it('stores the rating and marks the trip as rated', async () => {
    const booking = await createBooking(backend, 'completed');

    await rateTrip(booking, 4, ' Clean car ');

    const rating = await backend.collections.ratings.doc(booking.tripId).get();
    expect(rating.data()).toMatchObject({
      stars: 4,
      comment: 'Clean car',
      operatorId: booking.operator.id,
    });
    expect((await booking.getTrip()).ratingStars).toBe(4);
  });

  it('keeps the average equal to the mean of all ratings', async () => {
    const operator = await backend.createOperator();

    for (const stars of [5, 4, 4] as const) {
      await rateTrip(await createBooking(backend, 'completed', { operator }), stars);
    }

    const profile = await backend.collections.operatorProfiles.doc(operator.id).get();
    expect(profile.data()).toMatchObject({
      ratingAvg: 13 / 3,
      ratingCount: 3,
      ratingCountByStars: { 1: 0, 2: 0, 3: 0, 4: 2, 5: 1 },
    });
  });

  it('counts a repeated rating once', async () => {
    const booking = await createBooking(backend, 'completed');

    await rateTrip(booking, 4);
    await rateTrip(booking, 4);

    expect((await booking.getOperatorProfile()).ratingCount).toBe(1);
  });

  it('refuses a different second rating', async () => {
    const booking = await createBooking(backend, 'completed');
    await rateTrip(booking, 4);

    await expectRefusal(rateTrip(booking, 1), 'alreadyRated');
  });

  it('accepts a rating 7 days after the trip', async () => {
    const booking = await createBooking(backend, 'completed');
    backend.clock.advance(7 * DAY_MS);

    await rateTrip(booking, 5);

    expect((await booking.getTrip()).ratingStars).toBe(5);
  });

  it('refuses a rating 1 ms later', async () => {
    const booking = await createBooking(backend, 'completed');
    backend.clock.advance(7 * DAY_MS + 1);

    await expectRefusal(rateTrip(booking, 5), 'ratingWindowClosed');
  });

  it('refuses a trip that is not completed', async () => {
    const booking = await createBooking(backend, 'inProgress');

    await expectRefusal(rateTrip(booking, 5), 'tripStatusChanged');
  });

  it('refuses the operator of the trip', async () => {
    const { operator, tripId } = await createBooking(backend, 'completed');

    await expectRefusal(operator.run('rateTrip', { tripId, stars: 5 }), 'forbidden');
  });
});

describe('getOperatorReviews', () => {
  it('returns the figures and the comments, without any rider', async () => {
    const booking = await createBooking(backend, 'completed');
    const { operator } = booking;
    await rateTrip(booking, 5, 'On time');
    await rateTrip(await createBooking(backend, 'completed', { operator }), 3);
    const otherRider = await backend.createRider();

    expect(await otherRider.run('getOperatorReviews', { operatorId: operator.id })).toEqual({
      companyName: 'Tamarind Trail Cabs',
      ratingAvg: 4,
      ratingCount: 2,
      completedTripCount: 2,
      cancelledTripCount: 0,
      ratingCountByStars: { 1: 0, 2: 0, 3: 1, 4: 0, 5: 1 },
      recentComments: [{ stars: 5, comment: 'On time', createdAt: backend.clock.now }],
    });
  });

  it('returns only the newest comments', async () => {
    const operator = await backend.createOperator();
    const operatorId = operator.id;
    for (let createdAt = 0; createdAt <= MAX_COMMENT_COUNT; createdAt += 1) {
      const tripId = `trip-${createdAt}`;
      await backend.collections.ratings
        .doc(tripId)
        .set({ tripId, riderId: 'rider', operatorId, stars: 5, comment: 'Good', createdAt });
    }

    const { recentComments } = await operator.run('getOperatorReviews', { operatorId });

    expect(recentComments).toHaveLength(MAX_COMMENT_COUNT);
    expect(recentComments[0]?.createdAt).toBe(MAX_COMMENT_COUNT);
  });

  it('refuses another operator', async () => {
    const [operator, rival] = await Promise.all([
      backend.createOperator(),
      backend.createOperator(),
    ]);

    await expectRefusal(rival.run('getOperatorReviews', { operatorId: operator.id }), 'forbidden');
  });
});

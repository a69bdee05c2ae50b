import { randomUUID } from 'node:crypto';

import {
  DAY_MS,
  getExpectedEndAt,
  getStartOfDay,
  HOUR_MS,
  type Place,
  type Stars,
  toCoordinates,
} from '@farelane/domain';

import type { ServiceContext } from '../../backend/src/services/context';
import { assertFound } from '../../backend/src/services/guards';
import { TEST_CARDS } from '../../test/fakes/testCards';
import {
  APPROVED_OPERATORS,
  RETURNING_RIDER,
  type SeedOperator,
  SIMULATED_OPERATORS,
  SIMULATED_RIDER,
} from './accounts';
import { createCommandRunner } from './commandRunner';

export const HOME: Place = { label: 'Koramangala', lat: 12.9352, lng: 77.6245 };

const DESTINATIONS = [
  { dropoff: { label: 'Bengaluru Airport', lat: 13.1979, lng: 77.7063 }, price: 1150_00 },
  { dropoff: { label: 'Mysore Palace', lat: 12.3052, lng: 76.6552 }, price: 2900_00 },
  { dropoff: { label: 'Nandi Hills', lat: 13.3702, lng: 77.6835 }, price: 1500_00 },
];

const RATINGS: { stars: Stars; comment?: string }[] = [
  { stars: 5, comment: 'On time at 5 in the morning, and the car was spotless.' },
  { stars: 4 },
  { stars: 5, comment: 'Careful driving, and no extra charges.' },
  { stars: 5 },
  { stars: 4, comment: 'Good trip. The driver took a while to find our gate.' },
];

interface PastTrip {
  riderId: string;
  operator: SeedOperator;
  /** Selects the day, the destination and the rating. */
  index: number;
}

async function seedPastTrip(
  context: ServiceContext,
  { riderId, operator, index }: PastTrip,
): Promise<void> {
  const destination = DESTINATIONS[index % DESTINATIONS.length];
  const rating = RATINGS[index % RATINGS.length];
  assertFound(destination, `Destination ${index}`);
  assertFound(rating, `Rating ${index}`);
  const { dropoff, price } = destination;
  const pickupAt = getStartOfDay(context.getNow()) - (index + 1) * DAY_MS + 7.5 * HOUR_MS;
  const bookedAt = pickupAt - DAY_MS;
  const requestId = randomUUID();
  const tripId = randomUUID();

  const bookAsRider = createCommandRunner(context, riderId, bookedAt);
  const plan = {
    pickup: HOME,
    dropoff,
    pickupAt,
    tripType: 'oneWay',
    carType: 'sedan',
    passengers: 2,
  } as const;
  await bookAsRider('createRequest', { ...plan, requestId, proposedPrice: price });
  const quote = { ...operator.car, requestId, price, driverName: operator.driverName };
  await createCommandRunner(context, operator.id, bookedAt)('sendQuote', quote);
  await bookAsRider('acceptQuote', { requestId, quoteId: operator.id, revision: 1, tripId });
  await bookAsRider('payTrip', { tripId, cardToken: TEST_CARDS.approve.token });

  const trip = (await context.collections.trips.doc(tripId).get()).data();
  const secrets = (await context.collections.getTripSecrets(tripId).get()).data();
  assertFound(trip, `Trip ${tripId}`);
  assertFound(secrets, `The secrets of trip ${tripId}`);
  const pickUp = createCommandRunner(context, operator.id, pickupAt);
  await pickUp('startPickup', { tripId, deviceId: tripId });
  await pickUp('markArrived', { tripId, position: toCoordinates(HOME) });
  await pickUp('verifyPickupCode', { tripId, code: secrets.pickupCode });

  const endedAt = getExpectedEndAt(trip);
  await createCommandRunner(context, operator.id, endedAt)('endTrip', { tripId });
  await createCommandRunner(context, riderId, endedAt)('rateTrip', { tripId, ...rating });
}

const TRIPS_PER_OPERATOR = 3;

/** Gives the returning rider a history, and the operators their ratings and earnings. */
export async function seedPastTrips(context: ServiceContext): Promise<void> {
  const operators = [...APPROVED_OPERATORS.slice(0, 1), ...SIMULATED_OPERATORS];
  for (let round = 0; round < TRIPS_PER_OPERATOR; round += 1) {
    const riderId = round === 0 ? RETURNING_RIDER.id : SIMULATED_RIDER.id;
    for (const [operatorIndex, operator] of operators.entries()) {
      await seedPastTrip(context, {
        riderId,
        operator,
        index: round * operators.length + operatorIndex,
      });
    }
  }
}

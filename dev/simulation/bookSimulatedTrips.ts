import { randomUUID } from 'node:crypto';

import { canRateTrip, formatRoute, getTripStage, sortQuotes, type Trip } from '@farelane/domain';

import type { MailGateway } from '../../backend/src/gateways/mailGateway';
import type { ServiceContext } from '../../backend/src/services/context';
import { TEST_CARDS } from '../../test/fakes/testCards';
import { getSecondsSince, type SimulatedUser } from './simulatedUser';

const SECONDS_BEFORE_ACCEPTING = 5;

export async function acceptSimulatedQuotes(
  { collections }: ServiceContext,
  rider: SimulatedUser,
): Promise<void> {
  const requests = await collections.requests
    .where('riderId', '==', rider.id)
    .where('status', '==', 'open')
    .get();
  for (const { id: requestId } of requests.docs) {
    const quotes = await collections.getQuotes(requestId).where('status', '==', 'sent').get();
    const [quote] = sortQuotes(
      quotes.docs.map((snapshot) => snapshot.data()),
      'price',
    );
    if (quote && getSecondsSince(quote.updatedAt) > SECONDS_BEFORE_ACCEPTING) {
      await rider.run('acceptQuote', {
        requestId,
        quoteId: quote.id,
        revision: quote.revision,
        tripId: randomUUID(),
      });
    }
  }
}

/** Pays, checks the car, rates, and sends each pickup code to the inbox in place of saying it. */
export function createTripFollower(
  { collections }: ServiceContext,
  rider: SimulatedUser,
  mail: MailGateway,
) {
  const announcedTripIds = new Set<string>();

  async function announcePickupCode(trip: Trip): Promise<void> {
    if (announcedTripIds.has(trip.id)) return;
    announcedTripIds.add(trip.id);
    const code = (await collections.getTripSecrets(trip.id).get()).data()?.pickupCode;
    const text = `The pickup code for ${formatRoute(trip)} is ${code}.`;
    await mail.send({ to: 'simulated.rider@example.test', subject: 'Pickup code', text });
  }

  async function followTrip(trip: Trip): Promise<void> {
    const tripId = trip.id;
    const stage = getTripStage(trip);
    if (stage === 'awaitingPayment')
      await rider.run('payTrip', { tripId, cardToken: TEST_CARDS.approve.token });
    if (trip.status === 'enRoute') await announcePickupCode(trip);
    if (stage === 'driverArrived' && trip.vehicleConfirmedAt === null)
      await rider.run('confirmVehicle', { tripId });
    if (canRateTrip(trip, Date.now())) await rider.run('rateTrip', { tripId, stars: 5 });
  }

  return async function followTrips(): Promise<void> {
    const { docs } = await collections.trips
      .where('riderId', '==', rider.id)
      .where('ratingStars', '==', null)
      .get();
    for (const snapshot of docs) await followTrip(snapshot.data());
  };
}

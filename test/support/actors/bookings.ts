import { randomUUID } from 'node:crypto';

import {
  type CommandInput,
  type Coordinates,
  toCoordinates,
  type TripSecrets,
} from '@farelane/domain';

import { writePing } from '../../../frontend/src/services/pingWrites';
import { TEST_CARDS } from '../../fakes/testCards';
import { buildQuoteInput, buildRequestInput } from '../builders/inputs';
import { type Actor, createOperator, createRider } from './actors';
import { readDocument } from './database';

const STAGES = [
  'requested',
  'quoted',
  'accepted',
  'paid',
  'enRoute',
  'arrived',
  'inProgress',
  'completed',
] as const;
type BookingStage = (typeof STAGES)[number];

interface BookingOptions {
  rider?: Actor;
  operator?: Actor;
  request?: Partial<CommandInput<'createRequest'>>;
  quote?: Partial<CommandInput<'sendQuote'>>;
}

export interface Booking {
  rider: Actor;
  operator: Actor;
  requestId: string;
  tripId: string;
  /** The phone that starts the pickup. It is not the phone of any app under test. */
  deviceId: string;
}

export const readTripSecrets = (tripId: string) =>
  readDocument<TripSecrets>(`trips/${tripId}/private/secrets`);

/** Runs the real commands of a booking, up to and including `lastStage`. */
export async function createBooking(
  lastStage: BookingStage,
  options: BookingOptions = {},
): Promise<Booking> {
  const rider = options.rider ?? (await createRider());
  const operator = options.operator ?? (await createOperator());
  const request = buildRequestInput(Date.now(), options.request);
  const { requestId } = request;
  const tripId = randomUUID();
  const deviceId = randomUUID();

  const stepByStage: Record<BookingStage, () => Promise<unknown>> = {
    requested: () => rider.run('createRequest', request),
    quoted: () => operator.run('sendQuote', buildQuoteInput(requestId, options.quote)),
    accepted: () =>
      rider.run('acceptQuote', { requestId, quoteId: operator.id, revision: 1, tripId }),
    paid: () => rider.run('payTrip', { tripId, cardToken: TEST_CARDS.approve.token }),
    enRoute: () => operator.run('startPickup', { tripId, deviceId }),
    arrived: () => operator.run('markArrived', { tripId, position: toCoordinates(request.pickup) }),
    inProgress: async () =>
      operator.run('verifyPickupCode', {
        tripId,
        code: (await readTripSecrets(tripId)).pickupCode,
      }),
    completed: () => operator.run('endTrip', { tripId }),
  };
  for (const stage of STAGES.slice(0, STAGES.indexOf(lastStage) + 1)) await stepByStage[stage]();
  return { rider, operator, requestId, tripId, deviceId };
}

/** Writes a ping as the operator's tracking phone does. */
export function sendPing(
  { operator, tripId, deviceId }: Booking,
  {
    lat,
    lng,
    heading = null,
    at = Date.now(),
  }: Coordinates & { heading?: number | null; at?: number },
): Promise<void> {
  return writePing(operator.client, { tripId, deviceId, lat, lng, heading, at });
}

import { randomUUID } from 'node:crypto';

import { type CommandInput, HOUR_MS } from '@farelane/domain';

import { BENGALURU_CENTRE, KORAMANGALA, MYSORE_PALACE } from './samples';

type OperatorDetailsInput = CommandInput<'updateOperatorProfile'>;

export function buildOperatorDetails(
  overrides: Partial<OperatorDetailsInput> = {},
): OperatorDetailsInput {
  return {
    companyName: 'Tamarind Trail Cabs',
    licenceNo: 'KA-TO-2024-0113',
    serviceCentre: BENGALURU_CENTRE,
    serviceCentreLabel: 'Bengaluru',
    ...overrides,
  };
}

/** A sedan from Koramangala to Mysore Palace for ₹2,800, four hours after `now`. */
export function buildRequestInput(
  now: number,
  overrides: Partial<CommandInput<'createRequest'>> = {},
): CommandInput<'createRequest'> {
  return {
    requestId: randomUUID(),
    pickup: KORAMANGALA,
    dropoff: MYSORE_PALACE,
    pickupAt: now + 4 * HOUR_MS,
    tripType: 'oneWay',
    carType: 'sedan',
    passengers: 3,
    proposedPrice: 2800_00,
    ...overrides,
  };
}

/** An all-inclusive ₹2,900 quote for a one-way sedan request. */
export function buildQuoteInput(
  requestId: string,
  overrides: Partial<CommandInput<'sendQuote'>> = {},
): CommandInput<'sendQuote'> {
  return {
    requestId,
    price: 2900_00,
    carType: 'sedan',
    carModel: 'Honda Amaze',
    plate: 'KA 01 AB 1234',
    driverName: 'Ravi',
    driverPhone: '+919100000077',
    ...overrides,
  };
}

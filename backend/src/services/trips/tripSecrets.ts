import { randomBytes } from 'node:crypto';

import { limits, type Trip, type TripSecrets } from '@farelane/domain';

import { readDocuments } from '../../repositories/typedReferences';
import { generateDigits } from '../generateDigits';
import { assertFound } from '../guards';
import type { UnitOfWork } from '../unitOfWork';

const SHARE_TOKEN_BYTE_COUNT = 16;

export function generatePickupCode(previousCode?: string): string {
  const code = generateDigits(limits.pickupCodeLength);
  return code === previousCode ? generatePickupCode(previousCode) : code;
}

/** Stores a link to the trip's share page, and returns its token. */
export function createShareLink({ transaction, collections }: UnitOfWork, trip: Trip): string {
  // Hexadecimal is safe in a URL and as a document id, and survives link detection in messages.
  const shareToken = randomBytes(SHARE_TOKEN_BYTE_COUNT).toString('hex');
  transaction.create(collections.shareLinks.doc(shareToken), {
    tripId: trip.id,
    riderId: trip.riderId,
  });
  return shareToken;
}

export function createTripSecrets(unit: UnitOfWork, trip: Trip): void {
  unit.transaction.create(unit.collections.getTripSecrets(trip.id), {
    riderId: trip.riderId,
    pickupCode: generatePickupCode(),
    shareToken: createShareLink(unit, trip),
  });
}

export async function readTripSecrets(unit: UnitOfWork, trip: Trip): Promise<TripSecrets> {
  const [secrets] = await readDocuments(unit.transaction, unit.collections.getTripSecrets(trip.id));
  assertFound(secrets, `The secrets document of trip ${trip.id}`);
  return secrets;
}

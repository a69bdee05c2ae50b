import type { Trip } from '@farelane/domain';

import type { Payment } from '../../repositories/payments';
import { readDocuments } from '../../repositories/typedReferences';
import { assertFound } from '../guards';
import type { UnitOfWork } from '../unitOfWork';

export async function readTripPayment(
  { transaction, collections }: UnitOfWork,
  tripId: string,
): Promise<{ trip: Trip; payment: Payment }> {
  const [trip, payment] = await readDocuments(
    transaction,
    collections.trips.doc(tripId),
    collections.payments.doc(tripId),
  );
  assertFound(trip, `Trip ${tripId}`);
  assertFound(payment, `Payment ${tripId}`);
  return { trip, payment };
}

import type { UnitOfWork } from '../unitOfWork';

/** Whether the user, as rider or operator, has a trip with an unresolved charge or a due refund. */
export async function hasUnsettledPayment(
  { transaction, collections }: UnitOfWork,
  userId: string,
): Promise<boolean> {
  const payments = await transaction.get(
    collections.payments.where('unsettledUserIds', 'array-contains', userId).limit(1),
  );
  return !payments.empty;
}

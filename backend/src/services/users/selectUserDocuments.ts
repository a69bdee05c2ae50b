import type { Query } from 'firebase-admin/firestore';

import type { AccountDeletion } from '../../repositories/accountRecords';

/** Narrows `query` to the documents to which the user is a party. */
export function selectUserDocuments<Model extends { riderId: string; operatorId: string }>(
  query: Query<Model, Model>,
  { userId, role }: AccountDeletion,
): Query<Model, Model> {
  return query.where(role === 'rider' ? 'riderId' : 'operatorId', '==', userId);
}

import { readDocuments } from '../../repositories/typedReferences';
import type { UnitOfWork } from '../unitOfWork';

export async function filterApprovedOperators(
  { transaction, collections }: UnitOfWork,
  operatorIds: string[],
): Promise<string[]> {
  // Firestore rejects a read of no documents.
  if (operatorIds.length === 0) return [];
  const profiles = await readDocuments(
    transaction,
    ...operatorIds.map((operatorId) => collections.operatorProfiles.doc(operatorId)),
  );
  return operatorIds.filter((_operatorId, index) => profiles[index]?.status === 'approved');
}

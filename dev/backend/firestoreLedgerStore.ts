import type { Firestore } from 'firebase-admin/firestore';

import type { LedgerEntry, LedgerStore } from '../../test/fakes/ledgerStore';

/**
 * A ledger that all Functions workers share, and that lasts as long as the trips it describes.
 * `getFirestore` is called on use, because the Firebase app does not exist at module load.
 */
export function createFirestoreLedgerStore(getFirestore: () => Firestore): LedgerStore {
  const getReference = (idempotencyKey: string) =>
    getFirestore().collection('fakePaymentLedger').doc(encodeURIComponent(idempotencyKey));
  const readEntry = (snapshot: { data(): unknown }) =>
    (snapshot.data() as LedgerEntry | undefined) ?? null;

  return {
    getEntry: async (idempotencyKey) => readEntry(await getReference(idempotencyKey).get()),
    updateEntry: (idempotencyKey, update) =>
      getFirestore().runTransaction(async (transaction) => {
        const reference = getReference(idempotencyKey);
        const entry = update(readEntry(await transaction.get(reference)));
        transaction.set(reference, entry);
        return entry;
      }),
  };
}

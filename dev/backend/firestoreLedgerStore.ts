import type { Firestore } from 'firebase-admin/firestore';

import type { LedgerEntry, LedgerStore } from '../../test/fakes/ledgerStore';

/**
 * A ledger that all Functions workers share, and that lasts as long as the trips it describes.
 * `getFirestore` is called on use, because the Firebase app does not exist at module load.
 */
export function createFirestoreLedgerStore(getFirestore: () => Firestore): LedgerStore {
  const getReference = (ref: string) =>
    getFirestore().collection('fakePaymentLedger').doc(encodeURIComponent(ref));
  const readEntry = (snapshot: { data(): unknown }) =>
    (snapshot.data() as LedgerEntry | undefined) ?? null;

  return {
    getEntry: async (ref) => readEntry(await getReference(ref).get()),
    updateEntry: (ref, update) =>
      getFirestore().runTransaction(async (transaction) => {
        const reference = getReference(ref);
        const entry = update(readEntry(await transaction.get(reference)));
        transaction.set(reference, entry);
        return entry;
      }),
  };
}

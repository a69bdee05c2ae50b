import type { RequestDetails } from '@farelane/domain';
import { collection, doc, getCountFromServer, getDoc, query, where } from 'firebase/firestore';

import type { FirebaseClient } from './firebase';

export async function countSentQuotes(
  { firestore }: FirebaseClient,
  requestId: string,
): Promise<number> {
  const quotes = collection(firestore, `requests/${requestId}/quotes`);
  const snapshot = await getCountFromServer(query(quotes, where('status', '==', 'sent')));
  return snapshot.data().count;
}

export async function readRequestDetails(
  { firestore }: FirebaseClient,
  requestId: string,
): Promise<RequestDetails | null> {
  const snapshot = await getDoc(doc(firestore, `requests/${requestId}/private/details`));
  return (snapshot.data() ?? null) as RequestDetails | null;
}

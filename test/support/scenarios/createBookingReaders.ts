import type { DocumentReference } from 'firebase-admin/firestore';

import { getRefundedAmount } from '../../fakes/ledgerStore';
import type { TestBackend } from '../backend/openTestBackend';

interface BookingIds {
  requestId: string;
  tripId: string;
  operatorId: string;
}

async function readExistingDocument<Model>(reference: DocumentReference<Model>): Promise<Model> {
  const model = (await reference.get()).data();
  if (model === undefined) throw new Error(`Document ${reference.path} does not exist`);
  return model;
}

/** Reads the current state of one booking. */
export function createBookingReaders(
  { collections, ledger, push }: TestBackend,
  { requestId, tripId, operatorId }: BookingIds,
) {
  return {
    getTrip: () => readExistingDocument(collections.trips.doc(tripId)),
    getSecrets: () => readExistingDocument(collections.getTripSecrets(tripId)),
    getPayment: () => readExistingDocument(collections.payments.doc(tripId)),
    getRequest: () => readExistingDocument(collections.requests.doc(requestId)),
    getQuote: (quoteId = operatorId) =>
      readExistingDocument(collections.getQuotes(requestId).doc(quoteId)),
    getOperatorProfile: () => readExistingDocument(collections.operatorProfiles.doc(operatorId)),

    async listEarnings() {
      const { docs } = await collections.getEarnings(operatorId).get();
      return docs.map((snapshot) => snapshot.data());
    },
    async listReports() {
      const { docs } = await collections.reports.where('tripId', '==', tripId).get();
      return docs.map((snapshot) => snapshot.data());
    },
    /** The titles pushed to this user about the trip, oldest first. */
    listPushTitles: (user: { id: string }) =>
      push.sentMessages
        .filter(({ userId, refId }) => userId === user.id && refId === tripId)
        .map(({ title }) => title),

    /** What the gateway has really taken and paid back for the trip. */
    getGatewayTotals() {
      const charges = ledger.listCharges(tripId);
      return {
        charged: charges.reduce((total, charge) => total + charge.amount, 0),
        refunded: charges.reduce((total, charge) => total + getRefundedAmount(charge), 0),
      };
    },
  };
}

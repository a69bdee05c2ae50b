import type { OperatorSummary, Role } from '@farelane/domain';
import { FirebaseAuthError } from 'firebase-admin/auth';

import type { AccountDeletion } from '../../repositories/accountRecords';
import { deleteInPages, readPages, writeInPages } from '../../repositories/queryPages';
import type { ServiceContext } from '../context';
import { withdrawOperatorQuotes } from '../quotes/withdrawOperatorQuotes';
import { closeRequest } from '../requests/closeRequest';
import { runUnitOfWork } from '../unitOfWork';
import { selectUserDocuments } from './selectUserDocuments';

/** Safe to repeat, and to run twice at once. */
type ErasureStep = (context: ServiceContext, deletion: AccountDeletion) => Promise<void>;

const deleteAuthUser: ErasureStep = async ({ auth }, { userId }) => {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
};

const cancelOpenRequests: ErasureStep = async (context, { userId }) => {
  const openRequests = await context.collections.requests
    .where('riderId', '==', userId)
    .where('status', '==', 'open')
    .get();
  for (const { ref } of openRequests.docs) {
    await runUnitOfWork(context, async (unit) => {
      const request = (await unit.transaction.get(ref)).data();
      if (request?.status === 'open') await closeRequest(unit, request.id, 'cancelled');
    });
  }
};

const eraseRequests: ErasureStep = ({ collections }, { userId }) =>
  writeInPages(collections.requests.where('riderId', '==', userId), (batch, { ref }) =>
    batch.update(ref, { note: null }).delete(collections.getRequestDetails(ref.id)),
  );

const deleteContacts: ErasureStep = ({ collections }, { userId }) =>
  deleteInPages(collections.contacts.where('riderId', '==', userId));

const withdrawQuotes: ErasureStep = (context, { userId }) =>
  withdrawOperatorQuotes(context, userId);

const ERASED_VEHICLE_FIELDS = { carModel: '', plate: '', driverName: '' };

const eraseOperatorCopy = (operator: OperatorSummary) => ({ ...operator, companyName: '' });

const eraseQuotes: ErasureStep = ({ collections }, { userId }) =>
  writeInPages(collections.allQuotes.where('operatorId', '==', userId), (batch, snapshot) => {
    const { requestId, operator } = snapshot.data();
    batch.update(snapshot.ref, { ...ERASED_VEHICLE_FIELDS, operator: eraseOperatorCopy(operator) });
    batch.delete(collections.getQuoteDriver(requestId, userId));
  });

const deleteDeclines: ErasureStep = ({ collections }, { userId }) =>
  deleteInPages(collections.allDeclines.where('operatorId', '==', userId));

const deleteTrackingData: ErasureStep = async ({ collections }, deletion) => {
  for await (const page of readPages(selectUserDocuments(collections.trips, deletion))) {
    await Promise.all(
      page.flatMap(({ id: tripId }) => [
        deleteInPages(collections.getPings(tripId)),
        deleteInPages(collections.shareLinks.where('tripId', '==', tripId)),
      ]),
    );
  }
};

// Free text goes whichever side wrote it, here and below, since each side may name the other.
const eraseTrips: ErasureStep = ({ collections }, deletion) =>
  writeInPages(selectUserDocuments(collections.trips, deletion), (batch, snapshot) => {
    const { cancellation, operator, vehicle } = snapshot.data();
    batch.update(snapshot.ref, {
      contact: null,
      note: null,
      trackingDeviceId: null,
      cancellation: cancellation && { ...cancellation, note: null },
      ...(deletion.role === 'operator' && {
        operator: eraseOperatorCopy(operator),
        vehicle: { ...vehicle, ...ERASED_VEHICLE_FIELDS },
      }),
    });
    batch.delete(collections.getTripSecrets(snapshot.id));
  });

const eraseRatings: ErasureStep = ({ collections }, deletion) =>
  writeInPages(selectUserDocuments(collections.ratings, deletion), (batch, { ref }) =>
    batch.update(ref, { comment: null }),
  );

// An operator cannot destroy an open complaint by leaving; `resolveReport` erases it later.
const eraseReports: ErasureStep = ({ collections }, deletion) =>
  writeInPages(selectUserDocuments(collections.reports, deletion), (batch, snapshot) => {
    if (deletion.role === 'operator' && snapshot.data().status === 'open') return;
    batch.update(snapshot.ref, { description: null, response: null });
  });

const deleteUserSubcollections: ErasureStep = async ({ firestore, collections }, { userId }) => {
  for (const name of ['savedPlaces', 'cars', 'drivers']) {
    await firestore.recursiveDelete(collections.users.doc(userId).collection(name));
  }
};

const deleteNotifications: ErasureStep = ({ collections }, { userId }) =>
  deleteInPages(collections.notifications.where('userId', '==', userId));

const stepsByRole: Record<Role, ErasureStep[]> = {
  rider: [cancelOpenRequests, eraseRequests, deleteContacts],
  operator: [withdrawQuotes, eraseQuotes, deleteDeclines],
};

/** In order. Notifications go last, since an open request can still cause one. */
export const listErasureSteps = (role: Role): ErasureStep[] => [
  deleteAuthUser,
  ...stepsByRole[role],
  eraseTrips,
  eraseRatings,
  eraseReports,
  deleteUserSubcollections,
  deleteTrackingData,
  deleteNotifications,
];

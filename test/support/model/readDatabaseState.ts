import type { DailyEarnings } from '@farelane/domain';
import type { DocumentData, Query } from 'firebase-admin/firestore';

import { getCollectionGroup } from '../../../backend/src/repositories/typedReferences';
import type { TestBackend } from '../backend/openTestBackend';

async function listModels<Model extends DocumentData>(query: Query<Model, Model>) {
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

async function listEarnings({ context }: TestBackend) {
  const { docs } = await getCollectionGroup<DailyEarnings>(context.firestore, 'earnings').get();
  return docs.map((snapshot) => ({
    ...snapshot.data(),
    operatorId: snapshot.ref.parent.parent?.id,
  }));
}

/** The marketplace's documents, and the charges that the payment gateway holds for its trips. */
export async function readDatabaseState(backend: TestBackend) {
  const { collections, ledger } = backend;
  const [users, profiles, requests, quotes, trips, payments, ratings, reports, earnings] =
    await Promise.all([
      listModels(collections.users),
      listModels(collections.operatorProfiles),
      listModels(collections.requests),
      listModels(collections.allQuotes),
      listModels(collections.trips),
      listModels(collections.payments),
      listModels(collections.ratings),
      listModels(collections.reports),
      listEarnings(backend),
    ]);
  const charges = trips.flatMap((trip) => ledger.listCharges(trip.id));
  return {
    users,
    profiles,
    requests,
    quotes,
    trips,
    payments,
    ratings,
    reports,
    earnings,
    charges,
  };
}

export type DatabaseState = Awaited<ReturnType<typeof readDatabaseState>>;

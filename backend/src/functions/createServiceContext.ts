import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { Gateways } from '../gateways/gateways';
import { createCollections } from '../repositories/collections';
import type { ServiceContext } from '../services/context';

export function createServiceContext(gateways: Gateways): ServiceContext {
  const app = initializeApp();
  const firestore = getFirestore(app);
  return {
    firestore,
    collections: createCollections(firestore),
    auth: getAuth(app),
    gateways,
    getNow: Date.now,
  };
}

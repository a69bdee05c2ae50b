import { getFirestore } from 'firebase-admin/firestore';

import type { Gateways } from '../../backend/src/gateways/gateways';
import { createFakePaymentGateway } from '../../test/fakes/fakePaymentGateway';
import { createFakePushGateway } from './fakePushGateway';
import { createFirestoreLedgerStore } from './firestoreLedgerStore';

export const developmentGateways: Gateways = {
  payment: createFakePaymentGateway(createFirestoreLedgerStore(getFirestore)),
  push: createFakePushGateway(),
};

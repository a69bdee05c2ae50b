import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createFirestoreLedgerStore } from '../../dev/backend/firestoreLedgerStore';
import { describePaymentGatewayContract } from '../fakes/contracts/paymentGatewayContract';
import { createFakePaymentGateway } from '../fakes/fakePaymentGateway';
import { TEST_CARDS } from '../fakes/testCards';

const app = initializeApp({ projectId: 'demo-payment-ledger' });

afterAll(() => deleteApp(app));

describePaymentGatewayContract({
  createGateway: () =>
    createFakePaymentGateway(createFirestoreLedgerStore(() => getFirestore(app))),
  approvedCardToken: TEST_CARDS.approve.token,
  declinedCardToken: TEST_CARDS.decline.token,
});

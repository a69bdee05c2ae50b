import { durations } from '@farelane/domain';

import {
  createTestBackend,
  type TestBackend,
  type TestUser,
} from '../../support/backend/createTestBackend';
import { expectRefusal } from '../../support/backend/expectRefusal';
import {
  listDeclines,
  postRequest,
  readQuote,
  readRequest,
} from '../../support/backend/requestHelpers';
import { buildQuoteInput } from '../../support/builders/inputs';

let backend: TestBackend;
let rider: TestUser;
let operator: TestUser;
let requestId: string;

const raiseOffer = (proposedPrice: number) => rider.run('raiseOffer', { requestId, proposedPrice });

beforeEach(async () => {
  backend = createTestBackend();
  [rider, operator] = await Promise.all([backend.createRider(), backend.createOperator()]);
  requestId = await postRequest(backend, rider, { proposedPrice: 2800_00 });
});

describe('raiseOffer', () => {
  it('stores a higher price', async () => {
    await raiseOffer(2800_01);

    expect(await readRequest(backend, requestId)).toMatchObject({ proposedPrice: 2800_01 });
  });

  it('refuses a lower price', async () => {
    await expectRefusal(raiseOffer(2799_99), 'invalidInput', {
      fieldErrors: { proposedPrice: 'Offer more than ₹2,800' },
    });
  });

  it('removes only the declines for a low price', async () => {
    const busyOperator = await backend.createOperator();
    await busyOperator.run('declineRequest', { requestId, reason: 'noCar' });
    await operator.run('declineRequest', { requestId, reason: 'priceTooLow' });
    await raiseOffer(3200_00);

    expect(await listDeclines(backend, requestId)).toMatchObject([{ operatorId: busyOperator.id }]);
  });

  it('notifies an operator who declined the price once, even when repeated', async () => {
    await operator.run('declineRequest', { requestId, reason: 'priceTooLow' });
    await raiseOffer(3200_00);
    await raiseOffer(3200_00);

    expect(await backend.listNotifications(operator.id)).toMatchObject([
      { kind: 'requestUpdate', refId: requestId, body: expect.stringContaining('₹3,200') },
    ]);
  });

  it('does not notify an operator who was suspended since', async () => {
    await operator.run('declineRequest', { requestId, reason: 'priceTooLow' });
    await backend.collections.operatorProfiles.doc(operator.id).update({ status: 'suspended' });
    await raiseOffer(3200_00);

    expect(await backend.listNotifications(operator.id)).toEqual([]);
  });

  it('keeps a quote that is now under half the offer', async () => {
    await operator.run('sendQuote', buildQuoteInput(requestId, { price: 1400_00 }));
    await raiseOffer(5000_00);

    expect(await readQuote(backend, requestId, operator)).toMatchObject({
      status: 'sent',
      revision: 1,
    });
  });

  it('refuses a request at its expiry', async () => {
    backend.clock.advance(durations.requestLifetime);

    await expectRefusal(raiseOffer(3200_00), 'requestNotOpen');
  });
});

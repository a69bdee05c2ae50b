import { durations } from '@farelane/domain';

import { withdrawOperatorQuotes } from '../../../backend/src/services/quotes/withdrawOperatorQuotes';
import {
  createTestBackend,
  type TestBackend,
  type TestUser,
} from '../../support/backend/createTestBackend';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { listDeclines, postRequest, readQuote } from '../../support/backend/requestHelpers';
import { buildQuote } from '../../support/builders/documents';
import { buildQuoteInput } from '../../support/builders/inputs';

let backend: TestBackend;
let rider: TestUser;
let operator: TestUser;
let requestId: string;

const readQuoteStatus = async (author = operator) =>
  (await readQuote(backend, requestId, author))?.status;

beforeEach(async () => {
  backend = createTestBackend();
  [rider, operator] = await Promise.all([backend.createRider(), backend.createOperator()]);
  requestId = await postRequest(backend, rider);
  await operator.run('sendQuote', buildQuoteInput(requestId));
});

describe('withdrawQuote', () => {
  it('withdraws a quote 1 ms before the request expires', async () => {
    backend.clock.advance(durations.requestLifetime - 1);
    await operator.run('withdrawQuote', { requestId });

    expect(await readQuoteStatus()).toBe('withdrawn');
  });

  it('refuses when the request expires', async () => {
    backend.clock.advance(durations.requestLifetime);

    await expectRefusal(operator.run('withdrawQuote', { requestId }), 'requestNotOpen');
  });

  it('succeeds when repeated after the request closed', async () => {
    await operator.run('withdrawQuote', { requestId });
    await rider.run('cancelRequest', { requestId });

    expect(await operator.run('withdrawQuote', { requestId })).toBeNull();
  });

  it('refuses an operator without a quote', async () => {
    const rival = await backend.createOperator();

    await expectRefusal(rival.run('withdrawQuote', { requestId }), 'notFound');
  });
});

describe('declineRequest', () => {
  const declineRequest = (sender = operator) =>
    sender.run('declineRequest', { requestId, reason: 'noCar' });

  it('records one decline when repeated', async () => {
    await declineRequest();
    await declineRequest();

    expect(await listDeclines(backend, requestId)).toMatchObject([
      { requestId, operatorId: operator.id, reason: 'noCar' },
    ]);
  });

  it("withdraws the operator's quote", async () => {
    await declineRequest();

    expect(await readQuoteStatus()).toBe('withdrawn');
  });

  it('refuses a pending operator', async () => {
    await expectRefusal(
      declineRequest(await backend.createOperator({ status: 'pending' })),
      'operatorNotApproved',
    );
  });

  it('refuses a cancelled request', async () => {
    await rider.run('cancelRequest', { requestId });

    await expectRefusal(declineRequest(), 'requestNotOpen');
  });
});

describe('withdrawOperatorQuotes', () => {
  it('withdraws more sent quotes than fit in a page', async () => {
    const batch = backend.context.firestore.batch();
    for (let index = 0; index < 120; index++) {
      const quote = buildQuote({ requestId: `request${index}`, operatorId: operator.id });
      batch.set(backend.collections.getQuotes(quote.requestId).doc(quote.id), quote);
    }
    await batch.commit();
    await withdrawOperatorQuotes(backend.context, operator.id);

    const withdrawn = await backend.collections.allQuotes
      .where('operatorId', '==', operator.id)
      .where('status', '==', 'withdrawn')
      .get();
    expect(withdrawn.size).toBe(121);
  });

  it("leaves a rival's quote", async () => {
    const rival = await backend.createOperator();
    await rival.run('sendQuote', buildQuoteInput(requestId));
    await withdrawOperatorQuotes(backend.context, operator.id);

    expect(await readQuoteStatus(rival)).toBe('sent');
  });

  it('leaves a lost quote', async () => {
    await rider.run('cancelRequest', { requestId });
    await withdrawOperatorQuotes(backend.context, operator.id);

    expect(await readQuoteStatus()).toBe('lost');
  });
});

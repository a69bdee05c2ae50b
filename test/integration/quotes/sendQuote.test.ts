import { type CommandInput, durations, limits } from '@farelane/domain';

import {
  createTestBackend,
  type TestBackend,
  type TestUser,
} from '../../support/backend/createTestBackend';
import { expectRefusal } from '../../support/backend/expectRefusal';
import { listDeclines, postRequest, readQuote } from '../../support/backend/requestHelpers';
import { buildQuote } from '../../support/builders/documents';
import { buildOperatorDetails, buildQuoteInput } from '../../support/builders/inputs';
import { SAMPLE_NOW } from '../../support/builders/samples';

let backend: TestBackend;
let rider: TestUser;
let operator: TestUser;
let requestId: string;

const sendQuote = (overrides: Partial<CommandInput<'sendQuote'>> = {}, sender = operator) =>
  sender.run('sendQuote', buildQuoteInput(requestId, overrides));

const readOwnQuote = () => readQuote(backend, requestId, operator);

const readDriverPhone = async () =>
  (await backend.collections.getQuoteDriver(requestId, operator.id).get()).data()?.driverPhone;

beforeEach(async () => {
  backend = createTestBackend();
  rider = await backend.createRider();
  operator = await backend.createOperator({ phone: '+919100000002' });
  requestId = await postRequest(backend, rider, { proposedPrice: 2800_00 });
});

describe('a new quote', () => {
  it("holds the offer and the operator's summary, and no phone number", async () => {
    await sendQuote({ plate: 'ka-01-ab-1234' });

    expect(await readOwnQuote()).toEqual(buildQuote({ requestId, operatorId: operator.id }));
  });

  it("keeps the driver's phone in the private document", async () => {
    await sendQuote({ driverPhone: '91000 00077' });

    expect(await readDriverPhone()).toBe('+919100000077');
  });

  it("defaults the driver's phone to the operator's own", async () => {
    await sendQuote({ driverPhone: null });

    expect(await readDriverPhone()).toBe('+919100000002');
  });

  it('tells the rider the price, route and time', async () => {
    await sendQuote();

    expect(await backend.listNotifications(rider.id)).toMatchObject([
      {
        kind: 'quoteReceived',
        refId: requestId,
        title: 'New quote',
        body: '₹2,900 for Koramangala to Mysore Palace, Sat 16 Jan, 1:30 PM.',
      },
    ]);
  });

  it('is stored with its notification when push fails', async () => {
    backend.push.setFailing(true);
    await sendQuote();

    expect(await readOwnQuote()).toBeDefined();
    expect(await backend.listNotifications(rider.id)).toHaveLength(1);
  });

  it("does not write its request's document", async () => {
    await sendQuote();

    const { createTime, updateTime } = await backend.collections.requests.doc(requestId).get();
    expect(updateTime).toEqual(createTime);
  });

  it("removes the operator's decline", async () => {
    await operator.run('declineRequest', { requestId, reason: 'noCar' });
    await sendQuote();

    expect(await listDeclines(backend, requestId)).toEqual([]);
  });

  it('needs no transaction retry when ten operators quote at once', async () => {
    const operators = await Promise.all(Array.from({ length: 10 }, () => backend.createOperator()));
    // Each attempt of a transaction reads the clock once.
    const getNow = jest.spyOn(backend.context, 'getNow');
    await Promise.all(operators.map((sender) => sendQuote({}, sender)));

    expect(getNow).toHaveBeenCalledTimes(10);
  });
});

describe('an edit', () => {
  beforeEach(() => sendQuote());

  it('raises the revision and keeps the creation time', async () => {
    backend.clock.advance(1);
    await sendQuote({ price: 2700_00 });

    expect(await readOwnQuote()).toMatchObject({
      price: 2700_00,
      revision: 2,
      createdAt: SAMPLE_NOW,
      updatedAt: SAMPLE_NOW + 1,
    });
  });

  it('notifies the rider again', async () => {
    backend.clock.advance(1);
    await sendQuote({ price: 2700_00 });

    expect(await backend.listNotifications(rider.id)).toMatchObject([
      { title: 'New quote' },
      { title: 'Quote updated' },
    ]);
  });

  it('that changes nothing neither raises the revision nor notifies', async () => {
    await sendQuote();

    expect(await readOwnQuote()).toMatchObject({ revision: 1 });
    expect(await backend.listNotifications(rider.id)).toHaveLength(1);
  });

  it("of only the driver's phone is stored without a new revision", async () => {
    await sendQuote({ driverPhone: '+919100000078' });

    expect(await readDriverPhone()).toBe('+919100000078');
    expect(await readOwnQuote()).toMatchObject({ revision: 1 });
  });

  it('picks up a changed refund policy as a new revision', async () => {
    await operator.run('updateOperatorProfile', buildOperatorDetails({ lateRefundPercent: 25 }));
    await sendQuote();

    expect(await readOwnQuote()).toMatchObject({ lateRefundPercent: 25, revision: 2 });
  });

  it('after a withdrawal sends the quote again', async () => {
    await operator.run('withdrawQuote', { requestId });
    await sendQuote();

    expect(await readOwnQuote()).toMatchObject({ status: 'sent', revision: 2 });
  });
});

describe('validation', () => {
  const buildQuoteWithTolls = (tolls: number) => ({
    price: 8000_00,
    terms: { extraCaps: { tolls }, roundTrip: null },
  });

  it.each([
    { price: 1400_00 },
    { price: 8400_00 },
    buildQuoteWithTolls(400_00),
    { carType: 'suv' as const },
  ])('accepts %j', async (overrides) => {
    await sendQuote(overrides);

    expect(await readOwnQuote()).toMatchObject(overrides);
  });

  it.each([
    ['price', { price: 1399_99 }],
    ['price', { price: 8400_01 }],
    ['terms.extraCaps', buildQuoteWithTolls(400_01)],
    ['carType', { carType: 'hatchback' as const }],
  ])('names %s for %j', async (field, overrides) => {
    await expectRefusal(sendQuote(overrides), 'invalidInput', {
      fieldErrors: { [field]: expect.any(String) },
    });
  });

  it('accepts a quote 1 ms before the request expires', async () => {
    backend.clock.advance(durations.requestLifetime - 1);
    await sendQuote();

    expect(await readOwnQuote()).toBeDefined();
  });

  it('refuses a quote when the request expires', async () => {
    backend.clock.advance(durations.requestLifetime);

    await expectRefusal(sendQuote(), 'requestNotOpen');
  });

  it.each(['pending', 'suspended'] as const)('refuses a %s operator', async (status) => {
    await expectRefusal(
      sendQuote({}, await backend.createOperator({ status })),
      'operatorNotApproved',
    );
  });

  it('refuses a rider', async () => {
    await expectRefusal(sendQuote({}, rider), 'forbidden');
  });
});

describe('quote limit', () => {
  beforeEach(async () => {
    const batch = backend.context.firestore.batch();
    for (let index = 1; index < limits.maxQuotesPerRequest; index++) {
      const quote = buildQuote({ requestId, operatorId: `operator${index}` });
      batch.set(backend.collections.getQuotes(requestId).doc(quote.id), quote);
    }
    await batch.commit();
    await sendQuote();
  });

  it('refuses the 51st quote', async () => {
    await expectRefusal(sendQuote({}, await backend.createOperator()), 'tooManyQuotes');
  });

  it('allows an edit of the 50th quote', async () => {
    await sendQuote({ price: 2700_00 });

    expect(await readOwnQuote()).toMatchObject({ revision: 2 });
  });
});

import { describePaymentGatewayContract } from './contracts/paymentGatewayContract';
import { createFakePaymentGateway } from './fakePaymentGateway';
import { createMemoryLedgerStore } from './ledgerStore';
import { TEST_CARDS, tokenizeTestCard } from './testCards';

describePaymentGatewayContract({
  createGateway: () => createFakePaymentGateway(createMemoryLedgerStore()),
  approvedCardToken: TEST_CARDS.approve.token,
  declinedCardToken: TEST_CARDS.decline.token,
});

describe('test cards and faults', () => {
  let ledger;
  let gateway;

  const chargeCard = (cardNumber) =>
    gateway.charge('trip-1', 280_000, 'INR', {
      cardToken: tokenizeTestCard(cardNumber),
      idempotencyKey: 'attempt-1',
    });

  beforeEach(() => {
    ledger = createMemoryLedgerStore();
    gateway = createFakePaymentGateway(ledger);
  });

  test('a card number is recognized without its spaces', async () => {
    expect(await chargeCard('4242424242424242')).toHaveProperty('ref');
  });

  test('a number that is no test card is declined', async () => {
    expect(await chargeCard('5555 5555 5555 4444')).toEqual({ error: 'declined' });
  });

  test('the timeout card leaves no record', async () => {
    expect(await chargeCard(TEST_CARDS.timeout.number)).toEqual({ error: 'timedOut' });
    expect(await gateway.findCharge('attempt-1')).toBeNull();
  });

  test('a retry after a charge whose reply timed out returns that one charge', async () => {
    expect(await chargeCard(TEST_CARDS.chargeThenTimeout.number)).toEqual({ error: 'timedOut' });
    expect(await chargeCard(TEST_CARDS.chargeThenTimeout.number)).toHaveProperty('ref');
    expect(ledger.listCharges('trip-1')).toHaveLength(1);
  });

  test('a lost request takes no money', async () => {
    gateway.injectFault('charge', 'requestLost');
    await expect(chargeCard(TEST_CARDS.approve.number)).rejects.toThrow('requestLost');
    expect(ledger.listCharges('trip-1')).toEqual([]);
  });

  test('a lost reply takes the money', async () => {
    gateway.injectFault('charge', 'replyLost');
    await expect(chargeCard(TEST_CARDS.approve.number)).rejects.toThrow('replyLost');
    expect(ledger.listCharges('trip-1')).toHaveLength(1);
  });

  test('a fault applies to one call', async () => {
    gateway.injectFault('findCharge', 'requestLost');
    await expect(gateway.findCharge('attempt-1')).rejects.toThrow('requestLost');
    expect(await gateway.findCharge('attempt-1')).toBeNull();
  });
});

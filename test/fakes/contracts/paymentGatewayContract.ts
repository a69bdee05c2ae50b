import { randomUUID } from 'node:crypto';

import type { PaymentGateway } from '../../../backend/src/gateways/paymentGateway';

const FARE = 280_000;

interface ContractOptions {
  createGateway: () => PaymentGateway;
  approvedCardToken: string;
  declinedCardToken: string;
}

/** What the backend assumes of any PaymentGateway. Run it against a vendor's sandbox too. */
export function describePaymentGatewayContract({
  createGateway,
  approvedCardToken,
  declinedCardToken,
}: ContractOptions) {
  describe('PaymentGateway contract', () => {
    let gateway;
    let chargeKey;

    const chargeFare = (cardToken, idempotencyKey = chargeKey) =>
      gateway.charge('trip-1', FARE, 'INR', { cardToken, idempotencyKey });
    const refundAmount = (ref, amount, idempotencyKey = randomUUID()) =>
      gateway.refund(ref, amount, { idempotencyKey });

    beforeEach(() => {
      gateway = createGateway();
      chargeKey = randomUUID();
    });

    test('an approved card returns a ref', async () => {
      expect(await chargeFare(approvedCardToken)).toEqual({ ref: expect.any(String) });
    });

    test('a declined card returns an error and does not reject', async () => {
      expect(await chargeFare(declinedCardToken)).toEqual({ error: 'declined' });
    });

    test('different keys make different charges', async () => {
      const firstResult = await chargeFare(approvedCardToken);
      expect(await chargeFare(approvedCardToken, randomUUID())).not.toEqual(firstResult);
    });

    test('a repeated key returns the first charge', async () => {
      const firstResult = await chargeFare(approvedCardToken);
      expect(await chargeFare(approvedCardToken)).toEqual(firstResult);
    });

    test('a repeated key stays declined with another card', async () => {
      await chargeFare(declinedCardToken);
      expect(await chargeFare(approvedCardToken)).toEqual({ error: 'declined' });
    });

    test('concurrent calls with one key have one outcome', async () => {
      const [firstResult, secondResult] = await Promise.all([
        chargeFare(approvedCardToken),
        chargeFare(declinedCardToken),
      ]);
      expect(secondResult).toEqual(firstResult);
    });

    test('findCharge returns an approved charge', async () => {
      const result = await chargeFare(approvedCardToken);
      expect(await gateway.findCharge(chargeKey)).toEqual(result);
    });

    test('findCharge returns a declined charge', async () => {
      await chargeFare(declinedCardToken);
      expect(await gateway.findCharge(chargeKey)).toEqual({ error: 'declined' });
    });

    test('findCharge returns null for an unknown key', async () => {
      expect(await gateway.findCharge(chargeKey)).toBeNull();
    });

    test('partial refunds can add up to the charge', async () => {
      const { ref } = await chargeFare(approvedCardToken);
      await refundAmount(ref, FARE / 2);
      await expect(refundAmount(ref, FARE / 2)).resolves.toBeUndefined();
    });

    test('refunds that add up to more than the charge are rejected', async () => {
      const { ref } = await chargeFare(approvedCardToken);
      await refundAmount(ref, FARE / 2);
      await expect(refundAmount(ref, FARE / 2 + 1)).rejects.toThrow();
    });

    test('a repeated refund key refunds once', async () => {
      const { ref } = await chargeFare(approvedCardToken);
      const refundKey = randomUUID();
      await refundAmount(ref, FARE / 2, refundKey);
      await refundAmount(ref, FARE / 2, refundKey);
      await expect(refundAmount(ref, FARE / 2)).resolves.toBeUndefined();
    });

    test('a refund of an unknown ref is rejected', async () => {
      await expect(refundAmount('unknown', FARE)).rejects.toThrow();
    });
  });
}

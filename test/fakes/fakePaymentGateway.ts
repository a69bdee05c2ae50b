import { createHash } from 'node:crypto';

import type { PaymentGateway } from '../../backend/src/gateways/paymentGateway';
import { getRefundedAmount, type LedgerEntry, type LedgerStore } from './ledgerStore';
import { getTestCardOutcome } from './testCards';

const REF_HASH_LENGTH = 12;

/** A lost request has no effect. A lost reply follows an effect that the caller cannot see. */
type PaymentFault = 'requestLost' | 'replyLost';

interface FakePaymentGateway extends PaymentGateway {
  /** Makes the next call of `method` reject. Several faults apply to consecutive calls. */
  injectFault(method: keyof PaymentGateway, fault: PaymentFault): void;
}

/** As short as a provider's reference, since the receipt shows it. */
function getChargeRef(idempotencyKey: string): string {
  const hash = createHash('sha256').update(idempotencyKey).digest('hex');
  return `PAY-${hash.slice(0, REF_HASH_LENGTH).toUpperCase()}`;
}

function getChargeResult({ status, idempotencyKey }: LedgerEntry) {
  return status === 'charged'
    ? { ref: getChargeRef(idempotencyKey) }
    : { error: 'declined' as const };
}

function assertPositiveAmount(amount: number): void {
  if (!Number.isInteger(amount) || amount <= 0) {
    throw new Error(`amount must be a positive integer of minor units, received ${amount}`);
  }
}

function createLedgerGateway(ledger: LedgerStore): PaymentGateway {
  return {
    async charge(tripId, amount, currency, { cardToken, idempotencyKey }) {
      assertPositiveAmount(amount);
      const earlierEntry = await ledger.getEntry(getChargeRef(idempotencyKey));
      if (earlierEntry) return getChargeResult(earlierEntry);

      const outcome = getTestCardOutcome(cardToken);
      if (outcome === 'timeout') return { error: 'timedOut' };
      const status = outcome === 'decline' ? 'declined' : 'charged';
      const entry = await ledger.updateEntry(
        getChargeRef(idempotencyKey),
        (concurrentEntry) =>
          concurrentEntry ?? { idempotencyKey, tripId, amount, currency, status, refunds: [] },
      );
      return outcome === 'chargeThenTimeout' ? { error: 'timedOut' } : getChargeResult(entry);
    },

    async refund(ref, amount, { idempotencyKey }) {
      assertPositiveAmount(amount);
      await ledger.updateEntry(ref, (entry) => {
        if (entry?.status !== 'charged') throw new Error(`No charge has ref ${ref}`);
        if (entry.refunds.some((refund) => refund.idempotencyKey === idempotencyKey)) return entry;
        const refundableAmount = entry.amount - getRefundedAmount(entry);
        if (amount > refundableAmount) {
          throw new Error(`Refund amount ${amount} exceeds the ${refundableAmount} left of ${ref}`);
        }
        return { ...entry, refunds: [...entry.refunds, { idempotencyKey, amount }] };
      });
    },

    async findCharge(idempotencyKey) {
      const entry = await ledger.getEntry(getChargeRef(idempotencyKey));
      return entry && getChargeResult(entry);
    },
  };
}

/** A payment gateway whose outcome the test card selects. */
export function createFakePaymentGateway(ledger: LedgerStore): FakePaymentGateway {
  const gateway = createLedgerGateway(ledger);
  const faults: Record<keyof PaymentGateway, PaymentFault[]> = {
    charge: [],
    refund: [],
    findCharge: [],
  };

  async function callWithFault<Result>(method: keyof PaymentGateway, call: () => Promise<Result>) {
    const fault = faults[method].shift();
    if (!fault) return call();
    if (fault === 'replyLost') await call();
    throw new Error(`Injected fault in ${method}: ${fault}`);
  }

  return {
    charge: (...parameters) => callWithFault('charge', () => gateway.charge(...parameters)),
    refund: (...parameters) => callWithFault('refund', () => gateway.refund(...parameters)),
    findCharge: (key) => callWithFault('findCharge', () => gateway.findCharge(key)),
    injectFault: (method, fault) => void faults[method].push(fault),
  };
}

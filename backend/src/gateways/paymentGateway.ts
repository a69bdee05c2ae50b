import type { MinorUnits } from '@farelane/domain';

/** `declined` is final and took no money. After `timedOut` the outcome is unknown. */
export type ChargeResult = { ref: string } | { error: 'declined' | 'timedOut' };

export interface ChargeOptions {
  /** From the vendor's card form; card numbers never reach the server. */
  cardToken: string;
  /** A repeated key returns the outcome of the first charge and takes no more money. */
  idempotencyKey: string;
}

/** A method that rejects is treated like a timeout: its outcome is unknown and is looked up later. */
export interface PaymentGateway {
  charge(
    tripId: string,
    amount: MinorUnits,
    currency: string,
    options: ChargeOptions,
  ): Promise<ChargeResult>;
  /** A repeated key refunds once. */
  refund(ref: string, amount: MinorUnits, options: { idempotencyKey: string }): Promise<void>;
  /** The outcome of the charge with this key, or null if the gateway never received it. */
  findCharge(idempotencyKey: string): Promise<{ ref: string } | { error: 'declined' } | null>;
}

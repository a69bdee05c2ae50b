import { CommandError, SECOND_MS } from '@farelane/domain';
import * as logger from 'firebase-functions/logger';

import type { PaymentGateway } from '../../gateways/paymentGateway';
import { callWithTimeout } from '../callWithTimeout';
import type { ServiceContext } from '../context';

/** A charge and a refund together stay within the 60 s of a callable. */
export const GATEWAY_TIMEOUT_MS = 20 * SECOND_MS;

export function requirePaymentGateway({ gateways }: ServiceContext): PaymentGateway {
  if (gateways.payment) return gateways.payment;
  throw new CommandError('paymentsUnavailable', 'No payment gateway is configured');
}

/** Returns `timedOut` if the call rejects or hangs. Either way its outcome is unknown. */
export async function callGateway<Result>(
  method: keyof PaymentGateway,
  tripId: string,
  performCall: () => Promise<Result>,
): Promise<Result | { error: 'timedOut' }> {
  try {
    return await callWithTimeout(performCall, GATEWAY_TIMEOUT_MS);
  } catch {
    // The vendor's error is not logged, because it may quote the card token.
    logger.warn('Payment gateway call failed or timed out', { method, tripId });
    return { error: 'timedOut' };
  }
}

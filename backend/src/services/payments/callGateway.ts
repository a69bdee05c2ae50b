import { CommandError, SECOND_MS } from '@farelane/domain';
import * as logger from 'firebase-functions/logger';

import type { PaymentGateway } from '../../gateways/paymentGateway';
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
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(reject, GATEWAY_TIMEOUT_MS);
  });
  try {
    return await Promise.race([performCall(), timeout]);
  } catch {
    // The vendor's error is not logged, because it may quote the card token.
    logger.warn('Payment gateway call failed or timed out', { method, tripId });
    return { error: 'timedOut' };
  } finally {
    clearTimeout(timer);
  }
}

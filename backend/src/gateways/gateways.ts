import type { PaymentGateway } from './paymentGateway';
import type { PushGateway } from './pushGateway';

/** The vendors that an entry point hands in. */
export interface Gateways {
  /** Without one, accepting a quote is refused before anything changes. */
  payment: PaymentGateway | null;
  /** Without one, notifications appear only in the app. */
  push: PushGateway | null;
}

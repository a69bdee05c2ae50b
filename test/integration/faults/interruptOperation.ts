import type { PaymentGateway } from '../../../backend/src/gateways/paymentGateway';
import type { ServiceContext } from '../../../backend/src/services/context';
import type { TestBackend } from '../../support/backend/openTestBackend';

/**
 * Runs an operation as if its process ended after `stepLimit` steps: each later transaction or
 * payment gateway call rejects without an effect. Returns whether the operation was cut short.
 */
export async function interruptOperation(
  { context, payment }: TestBackend,
  stepLimit: number,
  runOperation: (context: ServiceContext) => Promise<unknown>,
): Promise<boolean> {
  let stepCount = 0;
  const limitSteps =
    <Arguments extends unknown[], Result>(runStep: (...values: Arguments) => Promise<Result>) =>
    async (...values: Arguments) => {
      stepCount += 1;
      if (stepCount > stepLimit) throw new Error(`Interrupted after stepLimit ${stepLimit}`);
      return runStep(...values);
    };

  const firestore = Object.create(context.firestore, {
    runTransaction: { value: limitSteps(context.firestore.runTransaction.bind(context.firestore)) },
  });
  const limitedPayment: PaymentGateway = {
    charge: limitSteps(payment.charge),
    refund: limitSteps(payment.refund),
    findCharge: limitSteps(payment.findCharge),
  };
  const gateways = { ...context.gateways, payment: limitedPayment };

  await runOperation({ ...context, firestore, gateways }).catch((error) => {
    if (stepCount <= stepLimit) throw error;
  });
  return stepCount > stepLimit;
}

import * as z from 'zod';

import { operatorCancellationCauses, riderCancellationCauses } from './cancellation';
import { parseInput } from './errors';
import {
  amountSchema,
  createCodeSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  refundAmountSchema,
} from './fields';
import { coordinatesSchema } from './geography';
import { limits } from './limits';
import type { MinorUnits } from './money';
import { operatorDetailsSchema, type OperatorReviews } from './operators';
import type { PlaceResult } from './places';
import { quoteInputSchema } from './quotes';
import { riderReportCategories } from './reports';
import { declineReasons, type RequestPreview, tripPlanSchema } from './requests';
import type { EpochMs } from './time';
import { personalDetailsSchema } from './users';
import { vehicleInputSchema } from './vehicles';

const emptyInput = z.strictObject({});
const requestInput = z.strictObject({ requestId: idSchema });
const tripInput = z.strictObject({ tripId: idSchema });
const trackingInput = tripInput.extend({ deviceId: idSchema });
const createReasonSchema = (message: string) =>
  createRequiredTextSchema(message, limits.maxTextLength);

/**
 * The input of every command of `runCommand`. A command that creates a document takes its id from
 * the phone, so that a repeated call creates nothing more.
 */
export const commandSchemas = {
  // Any signed-in user
  getServerTime: emptyInput,
  findNearestPlace: coordinatesSchema,
  createProfile: z.discriminatedUnion('role', [
    personalDetailsSchema.extend({ role: z.literal('rider') }),
    personalDetailsSchema.extend({ role: z.literal('operator'), operator: operatorDetailsSchema }),
  ]),
  registerPush: emptyInput,
  deleteAccount: emptyInput,

  // Rider
  createRequest: tripPlanSchema.extend({ requestId: idSchema }),
  rebookRequest: requestInput.extend({ previousRequestId: idSchema }),
  raiseOffer: requestInput.extend({ proposedPrice: amountSchema }),
  cancelRequest: requestInput,
  deleteRequest: requestInput,
  getOperatorReviews: z.strictObject({ operatorId: idSchema }),
  acceptQuote: requestInput.extend({
    quoteId: idSchema,
    revision: z.int().positive(),
    tripId: idSchema,
  }),
  payTrip: tripInput.extend({ cardToken: z.string().min(1).max(500) }),
  cancelTripAsRider: tripInput.extend({
    cause: z.enum(riderCancellationCauses),
    expectedRefundAmount: refundAmountSchema,
  }),
  confirmVehicle: tripInput,
  replacePickupCode: tripInput,
  replaceShareLink: tripInput,
  rateTrip: tripInput.extend({
    stars: z.literal([1, 2, 3, 4, 5], 'Choose from 1 to 5 stars'),
    comment: createOptionalTextSchema(),
  }),
  reportProblem: tripInput.extend({
    reportId: idSchema,
    category: z.enum(riderReportCategories, 'Choose what went wrong'),
    description: createReasonSchema('Tell us what happened'),
  }),

  // Operator
  updateOperatorProfile: operatorDetailsSchema,
  listRequestPreviews: emptyInput,
  sendQuote: quoteInputSchema.extend({ requestId: idSchema }),
  withdrawQuote: requestInput,
  declineRequest: requestInput.extend({ reason: z.enum(declineReasons) }),
  changeVehicle: vehicleInputSchema.extend({ tripId: idSchema }),
  startPickup: trackingInput,
  takeOverTracking: trackingInput,
  markArrived: tripInput.extend({ position: coordinatesSchema }),
  verifyPickupCode: tripInput.extend({ code: createCodeSchema(limits.pickupCodeLength) }),
  reachDestination: tripInput,
  startReturn: trackingInput,
  endTrip: tripInput,
  cancelTripAsOperator: tripInput.extend({
    cause: z.enum(operatorCancellationCauses),
    note: createReasonSchema('Tell the rider why'),
  }),

  // Admin
  setOperatorStatus: z.strictObject({
    operatorId: idSchema,
    status: z.enum(['approved', 'suspended']),
  }),
  closeTrip: tripInput.extend({
    outcome: z.enum(['completed', 'cancelled']),
    refundAmount: refundAmountSchema,
    note: createReasonSchema('Give a reason'),
  }),
  resolveReport: z.strictObject({
    reportId: idSchema,
    refundAmount: refundAmountSchema,
    response: createReasonSchema('Write an answer for the rider'),
  }),
};

export type CommandName = keyof typeof commandSchemas;

/** The commands that return something. The others return null; listeners deliver their effect. */
interface CommandOutputs {
  getServerTime: { serverTime: EpochMs };
  findNearestPlace: { place: PlaceResult | null };
  createRequest: { requestId: string };
  rebookRequest: { requestId: string };
  getOperatorReviews: OperatorReviews;
  acceptQuote: { tripId: string };
  cancelTripAsRider: { refundAmount: MinorUnits };
  listRequestPreviews: { requests: RequestPreview[] };
}

/** As the phone sends it. */
export type CommandInput<Name extends CommandName> = z.input<(typeof commandSchemas)[Name]>;
/** As a handler receives it, normalised and with defaults. */
export type ParsedCommandInput<Name extends CommandName> = z.output<(typeof commandSchemas)[Name]>;
export type CommandOutput<Name extends CommandName> = Name extends keyof CommandOutputs
  ? CommandOutputs[Name]
  : null;

export const isCommandName = (name: string): name is CommandName =>
  Object.keys(commandSchemas).includes(name);

/** Throws `invalidInput`, with a message for each field, unless `input` fits the command's schema. */
export function parseCommandInput<Name extends CommandName>(
  commandName: Name,
  input: unknown,
): ParsedCommandInput<Name> {
  const schemas: { [Key in CommandName]: z.ZodType<ParsedCommandInput<Key>> } = commandSchemas;
  return parseInput(schemas[commandName], input);
}

import {
  type CommandInput,
  type CommandName,
  DAY_MS,
  declineReasons,
  getRequestStatus,
  HOUR_MS,
  MINUTE_MS,
  type Quote,
  type RequestStatus,
  type TripRequest,
} from '@farelane/domain';

import { buildQuoteInput, buildRequestInput } from '../builders/inputs';
import {
  type CommandModel,
  type CommandModels,
  defineUserCommand,
  type StepContext,
} from './commandModel';

type RequestInputBuilder<Name extends CommandName> = (
  request: TripRequest,
  context: StepContext,
) => CommandInput<Name>;

function defineRiderCommand<Name extends CommandName>(
  weight: number,
  suitableStatuses: RequestStatus[],
  buildInput: RequestInputBuilder<Name>,
): CommandModel<Name> {
  return {
    weight,
    listCalls: (context) =>
      context.requests.map((request) => ({
        callerId: request.riderId,
        isSuitable: suitableStatuses.includes(getRequestStatus(request, context.now)),
        buildInput: () => buildInput(request, context),
      })),
  };
}

function defineOperatorCommand<Name extends CommandName>(
  weight: number,
  buildInput: RequestInputBuilder<Name>,
): CommandModel<Name> {
  return {
    weight,
    listCalls: (context) =>
      context.requests.flatMap((request) =>
        context.profiles.map(({ userId, status }) => ({
          callerId: userId,
          isSuitable: status === 'approved' && getRequestStatus(request, context.now) === 'open',
          buildInput: () => buildInput(request, context),
        })),
      ),
  };
}

function defineQuoteCommand<Name extends CommandName>(
  weight: number,
  caller: 'rider' | 'operator',
  buildInput: (quote: Quote, context: StepContext) => CommandInput<Name>,
): CommandModel<Name> {
  return {
    weight,
    listCalls: (context) =>
      context.requests.flatMap((request) =>
        context.quotes
          .filter(({ requestId }) => requestId === request.id)
          .map((quote) => ({
            callerId: caller === 'rider' ? request.riderId : quote.operatorId,
            isSuitable: quote.status === 'sent' && context.now < request.expiresAt,
            buildInput: () => buildInput(quote, context),
          })),
      ),
  };
}

export const requestModels = {
  createRequest: defineUserCommand<'createRequest'>(14, 'rider', ({ now, newId, pickItem }) => {
    const pickupAt = now + pickItem([50 * MINUTE_MS, 90 * MINUTE_MS, 4 * HOUR_MS]);
    return buildRequestInput(now, {
      requestId: newId,
      pickupAt,
      ...pickItem([{}, { tripType: 'round' as const, returnAt: pickupAt + DAY_MS }]),
    });
  }),
  rebookRequest: defineRiderCommand<'rebookRequest'>(
    2,
    ['expired', 'cancelled', 'booked'],
    ({ id }, { newId }) => ({ requestId: newId, previousRequestId: id }),
  ),
  raiseOffer: defineRiderCommand<'raiseOffer'>(3, ['open'], ({ id, proposedPrice }) => ({
    requestId: id,
    proposedPrice: proposedPrice + 100_00,
  })),
  cancelRequest: defineRiderCommand<'cancelRequest'>(3, ['open'], ({ id }) => ({ requestId: id })),
  deleteRequest: defineRiderCommand<'deleteRequest'>(4, ['expired', 'cancelled'], ({ id }) => ({
    requestId: id,
  })),

  sendQuote: defineOperatorCommand<'sendQuote'>(40, ({ id, tripType }, { pickItem }) =>
    buildQuoteInput(id, {
      // The odd price makes a percentage refund round.
      price: pickItem([2400_00, 2900_00, 3333_33]),
      terms: {
        extraCaps: {},
        roundTrip: tripType === 'round' ? { carStaysWithRider: true, includedKm: 500 } : null,
      },
    }),
  ),
  declineRequest: defineOperatorCommand<'declineRequest'>(3, ({ id }, { pickItem }) => ({
    requestId: id,
    reason: pickItem(declineReasons),
  })),
  withdrawQuote: defineQuoteCommand<'withdrawQuote'>(5, 'operator', ({ requestId }) => ({
    requestId,
  })),
  acceptQuote: defineQuoteCommand<'acceptQuote'>(
    70,
    'rider',
    ({ requestId, id, revision }, { newId, pickItem }) => ({
      requestId,
      quoteId: id,
      revision: pickItem([revision, revision, revision, 1]),
      tripId: newId,
    }),
  ),
} satisfies Partial<CommandModels>;

import * as z from 'zod';

import { amountSchema, type FieldErrors } from './fields';
import { limits } from './limits';
import { formatAmount, type MinorUnits } from './money';
import type { OperatorSummary } from './operators';
import type { RequestPreview } from './requests';
import type { EpochMs } from './time';
import { validateCarType, type Vehicle, vehicleInputSchema } from './vehicles';

export const extraChargeKinds = ['tolls', 'parking', 'permits'] as const;
export type ExtraChargeKind = (typeof extraChargeKinds)[number];
export const extraChargeLabels: Record<ExtraChargeKind, string> = {
  tolls: 'Tolls',
  parking: 'Parking',
  permits: 'Permits',
};

const MAX_INCLUDED_KM = 100_000;
const includedKmMessage = 'Enter the kilometres included';

export const quoteTermsSchema = z.strictObject({
  /** The cap of each charge that is paid on the road. Empty means all-inclusive. */
  extraCaps: z.partialRecord(z.enum(extraChargeKinds), amountSchema),
  roundTrip: z
    .strictObject({
      carStaysWithRider: z.boolean(),
      includedKm: z
        .int(includedKmMessage)
        .positive(includedKmMessage)
        .max(MAX_INCLUDED_KM, includedKmMessage),
    })
    .nullable(),
});
export type QuoteTerms = z.output<typeof quoteTermsSchema>;

export const quoteInputSchema = vehicleInputSchema.extend({
  price: amountSchema,
  terms: quoteTermsSchema.default({ extraCaps: {}, roundTrip: null }),
});
export type QuoteInput = z.output<typeof quoteInputSchema>;

export type QuoteStatus = 'sent' | 'withdrawn' | 'accepted' | 'lost';

/** `requests/{requestId}/quotes/{id}`; the id is the operator's. Read by the rider and its author. */
export interface Quote extends Vehicle {
  id: string;
  requestId: string;
  operatorId: string;
  price: MinorUnits;
  terms: QuoteTerms;
  lateRefundPercent: number;
  operator: OperatorSummary;
  status: QuoteStatus;
  /** Grows with each edit. Accept carries the revision that the rider saw. */
  revision: number;
  createdAt: EpochMs;
  updatedAt: EpochMs;
}

/** `requests/{requestId}/quotes/{operatorId}/private/driver`, hidden from the rider until payment. */
export interface QuoteDriver {
  operatorId: string;
  driverPhone: string;
}

export function listExtraCharges(terms: QuoteTerms): { kind: ExtraChargeKind; cap: MinorUnits }[] {
  return extraChargeKinds.flatMap((kind) => {
    const cap = terms.extraCaps[kind];
    return cap === undefined ? [] : [{ kind, cap }];
  });
}

export const hasExtraCharges = (terms: QuoteTerms): boolean => listExtraCharges(terms).length > 0;

/** The most that the rider can pay: the fare and every cap. */
export const getMaxTotal = (price: MinorUnits, terms: QuoteTerms): MinorUnits =>
  listExtraCharges(terms).reduce((total, { cap }) => total + cap, price);

export function getQuotePriceRange(proposedPrice: MinorUnits): {
  min: MinorUnits;
  max: MinorUnits;
} {
  return {
    min: Math.ceil(proposedPrice * limits.minQuoteRatio),
    max: Math.min(limits.maxAmount, proposedPrice * limits.maxQuoteRatio),
  };
}

/** The rules that compare a quote with its request. */
export function validateQuote(
  { price, terms, carType }: Pick<Quote, 'price' | 'terms' | 'carType'>,
  request: RequestPreview,
): FieldErrors {
  const errors = validateCarType(carType, request.carType);
  const { min, max } = getQuotePriceRange(request.proposedPrice);
  if (price < min || price > max) {
    errors.price = `Quote between ${formatAmount(min)} and ${formatAmount(max)}`;
  } else if (getMaxTotal(price, terms) > max) {
    errors['terms.extraCaps'] = `The price with extras can be at most ${formatAmount(max)}`;
  }

  const routeKm = Math.ceil(request.distanceKm);
  if (request.tripType === 'oneWay' && terms.roundTrip) {
    errors['terms.roundTrip'] = 'A one-way trip has no round-trip terms';
  } else if (request.tripType === 'round' && (terms.roundTrip?.includedKm ?? 0) < routeKm) {
    errors['terms.roundTrip.includedKm'] = `Include at least the route's ${routeKm} km`;
  }
  return errors;
}

export type QuoteSortKey = 'price' | 'maxTotal' | 'rating';

const comparatorBySortKey: Record<QuoteSortKey, (first: Quote, second: Quote) => number> = {
  price: (first, second) => first.price - second.price,
  maxTotal: (first, second) =>
    getMaxTotal(first.price, first.terms) - getMaxTotal(second.price, second.terms),
  rating: (first, second) =>
    second.operator.ratingAvg - first.operator.ratingAvg ||
    second.operator.ratingCount - first.operator.ratingCount,
};

const statusRank: Record<QuoteStatus, number> = { accepted: 0, sent: 1, lost: 2, withdrawn: 3 };

export function sortQuotes(quotes: readonly Quote[], sortKey: QuoteSortKey): Quote[] {
  return [...quotes].sort(
    (first, second) =>
      statusRank[first.status] - statusRank[second.status] ||
      comparatorBySortKey[sortKey](first, second) ||
      first.price - second.price ||
      first.createdAt - second.createdAt,
  );
}

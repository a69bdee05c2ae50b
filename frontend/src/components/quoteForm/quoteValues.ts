import {
  extraChargeKinds,
  type FieldErrors,
  formatAmountDigits,
  getAmountError,
  getBillableKm,
  getFieldErrors,
  normalizeDigits,
  parseAmount,
  type Quote,
  type QuoteTerms,
  quoteTermsSchema,
  type RequestPreview,
  validateQuote,
} from '@farelane/domain';
import { z } from 'zod';

import {
  toVehicleInput,
  validateVehicleValues,
  type VehicleValues,
  vehicleValuesSchema,
} from '../fleet/vehicleValues';

export const quoteValuesSchema = vehicleValuesSchema.extend({
  price: z.string(),
  hasExtras: z.boolean(),
  tolls: z.string(),
  parking: z.string(),
  permits: z.string(),
  carStaysWithRider: z.boolean(),
  includedKm: z.string(),
});
export type QuoteValues = z.infer<typeof quoteValuesSchema>;

/** The values of `earlierQuote`, or else the rider's offer, all inclusive. */
export function createQuoteValues(
  request: RequestPreview,
  vehicle: VehicleValues,
  earlierQuote: Quote | null,
): QuoteValues {
  const { extraCaps = {}, roundTrip }: Partial<QuoteTerms> = earlierQuote?.terms ?? {};
  const formatCap = (cap?: number) => (cap === undefined ? '' : formatAmountDigits(cap));
  return {
    ...vehicle,
    price: formatAmountDigits(earlierQuote?.price ?? request.proposedPrice),
    hasExtras: Object.keys(extraCaps).length > 0,
    tolls: formatCap(extraCaps.tolls),
    parking: formatCap(extraCaps.parking),
    permits: formatCap(extraCaps.permits),
    carStaysWithRider: roundTrip?.carStaysWithRider ?? true,
    includedKm: String(roundTrip?.includedKm ?? getBillableKm(request)),
  };
}

const listTypedExtras = (values: QuoteValues) =>
  values.hasExtras ? extraChargeKinds.filter((kind) => values[kind].trim() !== '') : [];

function parseKilometres(text: string): number {
  const digits = normalizeDigits(text).replace(/[\s,]|kms?$/gi, '');
  return /^\d+$/.test(digits) ? Number(digits) : 0;
}

/** A number that cannot be read becomes 0, which `validateQuoteValues` reports. */
export function toQuoteInput(values: QuoteValues, request: RequestPreview) {
  const caps = listTypedExtras(values).map((kind) => [kind, parseAmount(values[kind]) ?? 0]);
  const roundTrip = {
    carStaysWithRider: values.carStaysWithRider,
    includedKm: parseKilometres(values.includedKm),
  };
  const terms: QuoteTerms = {
    extraCaps: Object.fromEntries(caps),
    roundTrip: request.tripType === 'round' ? roundTrip : null,
  };
  return { ...toVehicleInput(values), price: parseAmount(values.price) ?? 0, terms };
}

/** The form is flat, so the error of "terms.extraCaps.tolls" belongs to the field "tolls". */
export function toQuoteFormErrors(fieldErrors: FieldErrors): FieldErrors {
  const entries = Object.entries(fieldErrors).map(([path, message]) => {
    const name = path.slice(path.lastIndexOf('.') + 1);
    return [name === 'extraCaps' ? 'hasExtras' : name, message];
  });
  return Object.fromEntries(entries);
}

export function validateQuoteValues(values: QuoteValues, request: RequestPreview): FieldErrors {
  const input = toQuoteInput(values, request);
  const errors = toQuoteFormErrors({
    ...getFieldErrors(quoteTermsSchema, input.terms),
    ...validateQuote(input, request),
    ...validateVehicleValues(values, request.carType),
  });
  const typedExtras = listTypedExtras(values);
  for (const name of ['price', ...typedExtras] as const) {
    const amountError = getAmountError(values[name]);
    if (amountError) errors[name] = amountError;
  }
  if (values.hasExtras && typedExtras.length === 0) {
    errors.hasExtras = 'Enter a limit for at least one charge, or choose All inclusive';
  }
  return errors;
}

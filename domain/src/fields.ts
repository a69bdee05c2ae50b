import * as z from 'zod';

import { parseCode, parseIdentifier, parsePhone, parsePlate } from './identifiers';
import { limits } from './limits';
import { formatAmount } from './money';

// Field schemas serve the forms and the server alike, so their messages are in the user's words.

const MAX_TYPED_LENGTH = 300;

/** A message for each invalid field, keyed by its dotted path. */
export type FieldErrors = Record<string, string>;

export function toFieldErrors(error: z.ZodError): FieldErrors {
  const fieldErrors = new Map<string, string>();
  for (const issue of error.issues) {
    const path = issue.path.join('.');
    if (!fieldErrors.has(path)) fieldErrors.set(path, issue.message);
  }
  return Object.fromEntries(fieldErrors);
}

export function getFieldErrors(schema: z.ZodType, values: unknown): FieldErrors {
  const result = schema.safeParse(values);
  return result.success ? {} : toFieldErrors(result.error);
}

function createParsedSchema<Value>(parse: (text: string) => Value | null, message: string) {
  return z
    .string(message)
    .max(MAX_TYPED_LENGTH, message)
    .transform((text, context) => {
      const value = parse(text);
      if (value !== null) return value;
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    });
}

// An unpaired surrogate is not valid UTF-8, so Firestore cannot store it.
const UNPAIRED_SURROGATE = /[\ud800-\udfff]/u;

const createTextSchema = (maxLength: number, message?: string) =>
  z
    .string(message)
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine((text) => !UNPAIRED_SURROGATE.test(text), 'Remove the character that cannot be shown');

export const createRequiredTextSchema = (
  message: string,
  maxLength: number = limits.maxNameLength,
) => createTextSchema(maxLength, message).min(1, message);

/** Blank or absent text becomes null. */
export const createOptionalTextSchema = (maxLength: number = limits.maxTextLength) =>
  createTextSchema(maxLength)
    .nullish()
    .transform((text) => text || null);

export const createCodeSchema = (length: number) =>
  createParsedSchema((text) => parseCode(text, length), `Enter the ${length}-digit code`);

export const identifierSchema = createParsedSchema(
  parseIdentifier,
  'Enter a valid mobile number or email address',
);
export const phoneSchema = createParsedSchema(parsePhone, 'Enter a valid mobile number');
export const plateSchema = createParsedSchema(parsePlate, 'Enter a plate like KA 01 AB 1234');

/** Safe as one segment of a Firestore path; Firestore reserves ids that start with "__". */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/);

const MAX_EPOCH_MS = Date.UTC(2200, 0);
export const epochMsSchema = z.int().min(0).max(MAX_EPOCH_MS);

export const amountSchema = z
  .int('Enter a price')
  .positive('The price must be more than zero')
  .max(limits.maxAmount, `The price can be at most ${formatAmount(limits.maxAmount)}`);

export const refundAmountSchema = z.int().min(0).max(limits.maxAmount);

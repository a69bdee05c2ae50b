import * as z from 'zod';

import { createRequiredTextSchema, phoneSchema } from './fields';
import type { EpochMs } from './time';

export type Role = 'rider' | 'operator';

/** `users/{id}`. Its owner may write `name` and `phone`; deletion empties both. */
export interface User {
  id: string;
  authSubject: string;
  role: Role;
  name: string;
  phone: string;
  createdAt: EpochMs;
  deletedAt: EpochMs | null;
}

export const personalDetailsSchema = z.strictObject({
  name: createRequiredTextSchema('Enter your full name'),
  phone: phoneSchema,
});

/** Someone other than the user: a trusted contact or a passenger. */
export const personSchema = z.strictObject({
  name: createRequiredTextSchema('Enter their name'),
  phone: phoneSchema,
});
export type Person = z.output<typeof personSchema>;

/** `contacts/{id}` */
export interface TrustedContact extends Person {
  id: string;
  riderId: string;
}

/** The id holds a slot, 0 to 4, so that rules can cap the count. */
export const getTrustedContactId = (riderId: string, slot: number): string => `${riderId}_${slot}`;

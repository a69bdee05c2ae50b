import { z } from 'zod';

/** A name and phone number as typed, valid or not. */
export const personDraftSchema = z.object({ name: z.string(), phone: z.string() });

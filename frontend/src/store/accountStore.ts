import { z } from 'zod';

import { createPersistedStore } from './persistedStore';

const accountSchema = z.object({ userId: z.string(), isAdmin: z.boolean() });
type Account = z.infer<typeof accountSchema>;

/** The account whose data the phone holds. Persisted, since claims cannot be read offline. */
export const useAccountStore = createPersistedStore<{ account: Account | null }>({
  name: 'account',
  scope: 'account',
  schema: z.object({ account: accountSchema.nullable() }),
  initialState: { account: null },
});

import { durations, type EpochMs } from '@farelane/domain';
import { z } from 'zod';

import { createPersistedStore } from './persistedStore';

const challengeSchema = z.object({
  identifier: z.object({ channel: z.enum(['email', 'phone']), value: z.string() }),
  challengeId: z.string(),
  sentAt: z.number(),
});
export type SignInChallenge = z.infer<typeof challengeSchema>;

/** The latest code request, without the code. After sign-in it names the identifier that was used. */
export const useSignInStore = createPersistedStore<{ challenge: SignInChallenge | null }>({
  name: 'signIn',
  scope: 'account',
  schema: z.object({ challenge: challengeSchema.nullable() }),
  initialState: { challenge: null },
});

export const getResendAt = ({ sentAt }: SignInChallenge): EpochMs =>
  sentAt + durations.signInResendDelay;

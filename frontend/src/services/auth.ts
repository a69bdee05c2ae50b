import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';

import { callFunction } from './callables';
import type { FirebaseClient } from './firebase';

export async function signInWithCode(
  client: FirebaseClient,
  challengeId: string,
  code: string,
): Promise<void> {
  const { customToken } = await callFunction(client, 'verifyCode', { challengeId, code });
  await signInWithCustomToken(client.auth, customToken);
}

export const signOutUser = ({ auth }: FirebaseClient): Promise<void> => signOut(auth);

export const subscribeToUserId = (
  { auth }: FirebaseClient,
  onChange: (userId: string | null) => void,
) => onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null));

/** Rejects while offline if the ID token has expired. */
export async function readAdminClaim({ auth }: FirebaseClient): Promise<boolean> {
  const tokenResult = await auth.currentUser?.getIdTokenResult();
  return tokenResult?.claims.admin === true;
}

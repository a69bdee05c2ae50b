import type { SignInIdentifier } from '@farelane/domain';

import { callFunction } from '../services/callables';
import type { FirebaseClient } from '../services/firebase';
import { getServerNow } from '../store/clockStore';
import { getResendAt, type SignInChallenge, useSignInStore } from '../store/signInStore';
import { useAction } from './useAction';

async function requestChallenge(
  client: FirebaseClient,
  identifier: SignInIdentifier,
): Promise<SignInChallenge> {
  const { challenge: latest } = useSignInStore.getState();
  if (latest?.identifier.value === identifier.value && getServerNow() < getResendAt(latest)) {
    return latest;
  }
  const { challengeId } = await callFunction(client, 'requestCode', {
    identifier: identifier.value,
  });
  const challenge = { identifier, challengeId, sentAt: getServerNow() };
  useSignInStore.setState({ challenge });
  return challenge;
}

/** Sends a sign-in code. Within the resend delay it yields the challenge that was already sent. */
export const useCodeRequest = () => useAction(requestChallenge);

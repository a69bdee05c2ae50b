import { limits } from '@farelane/domain';
import { useState } from 'react';

import { signInWithCode } from '../services/auth';
import type { FailureReason } from '../services/failures';
import { playErrorHaptic } from '../services/haptics';
import { useAction } from './useAction';

const finalReasons: FailureReason[] = ['signInCodeExpired', 'signInTriesExhausted'];

/** The typed sign-in code and its verification. */
export function useCodeEntry(challengeId: string) {
  const [code, setCode] = useState('');
  const [isSignedIn, setIsSignedIn] = useState(false);
  const signIn = useAction((client, typedCode: string) =>
    signInWithCode(client, challengeId, typedCode),
  );
  // Stays true after success, until the root navigator replaces the screen.
  const isVerifying = signIn.isPending || isSignedIn;

  function changeCode(typedCode: string): void {
    if (isVerifying) return;
    setCode(typedCode);
    signIn.reset();
  }

  async function submitCode(typedCode: string): Promise<void> {
    if (isVerifying) return;
    const result = await signIn.run(typedCode);
    if (result.isOk) return setIsSignedIn(true);
    playErrorHaptic();
    // Any other failure keeps the digits, so that the same code can be sent again.
    if (result.failure.reason === 'signInCodeIncorrect') setCode('');
  }

  return {
    code,
    isComplete: code.length === limits.signInCodeLength,
    isVerifying,
    needsNewCode: signIn.failure !== null && finalReasons.includes(signIn.failure.reason),
    errorMessage: signIn.errorMessage,
    changeCode,
    submitCode,
  };
}

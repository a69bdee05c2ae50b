import { useState } from 'react';

import { IconButton } from '../ui/IconButton';
import { SignOutSheet } from './SignOutSheet';

/** For the header of a screen that has no way to Profile. */
export function SignOutButton() {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton icon="log-out-outline" label="Sign out" onPress={() => setIsConfirming(true)} />
      <SignOutSheet isVisible={isConfirming} onClose={() => setIsConfirming(false)} />
    </>
  );
}

import type { ReactNode } from 'react';

import { useAction } from '../../hooks/useAction';
import { signOutUser } from '../../services/auth';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface SignOutSheetProps {
  isVisible: boolean;
  onClose: () => void;
  /** A warning that applies to this account. */
  children?: ReactNode;
}

export function SignOutSheet(props: SignOutSheetProps) {
  const signOut = useAction<void, void>(signOutUser);
  return (
    <ConfirmSheet
      {...props}
      title="Sign out?"
      message="Anything you haven’t sent is cleared from this phone. You’ll need a new code to sign in again."
      confirmLabel="Yes, sign out"
      cancelLabel="Stay signed in"
      isDestructive
      isLoading={signOut.isPending}
      error={signOut.errorMessage}
      onConfirm={() => void signOut.run()}
    />
  );
}

import type { ComponentProps } from 'react';

import { useIsOffline } from '../../hooks/useIsOffline';
import { ConfirmSheet } from '../ui/ConfirmSheet';

/** A `ConfirmSheet` that writes to the server, and so cannot be confirmed while offline. */
export function SendSheet({ isDisabled, ...sheetProps }: ComponentProps<typeof ConfirmSheet>) {
  const isOffline = useIsOffline();
  return <ConfirmSheet {...sheetProps} isDisabled={isDisabled || isOffline} />;
}

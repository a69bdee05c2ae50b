import { useIsOffline } from '../../hooks/useIsOffline';
import { Button, type ButtonProps } from '../ui/Button';

/** A button that writes to the server, and so is disabled while offline. */
export function SendButton({ isDisabled, ...buttonProps }: ButtonProps) {
  const isOffline = useIsOffline();
  return <Button {...buttonProps} isDisabled={isDisabled || isOffline} />;
}

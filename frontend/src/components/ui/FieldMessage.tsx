import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldMessageProps {
  error?: string | null;
  hint?: string | null;
  align?: 'left' | 'center';
}

/** The line under an input: its error, or else its hint. */
export function FieldMessage({ error, hint, align }: FieldMessageProps) {
  useAnnouncement(error);
  if (!error && !hint) return null;
  return (
    <Text
      variant="detail"
      color={error ? 'danger' : 'secondaryText'}
      align={align}
      role={error ? 'alert' : undefined}
      aria-live={error ? 'polite' : undefined}
    >
      {error || hint}
    </Text>
  );
}

import { Stack, type StackProps } from './Stack';

interface RowProps extends StackProps {
  /** Moves children that do not fit to the next line. */
  canWrap?: boolean;
}

export function Row({ align = 'center', canWrap, style, ...stackProps }: RowProps) {
  return (
    <Stack
      align={align}
      style={[{ flexDirection: 'row', flexWrap: canWrap ? 'wrap' : 'nowrap' }, style]}
      {...stackProps}
    />
  );
}

import { View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing, type Spacing } from '../../constants/theme';

export interface StackProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Stack({
  gap = 'md',
  padding,
  align,
  justify,
  isFlexible,
  style,
  ...viewProps
}: StackProps) {
  return (
    <View
      style={[
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        padding && { padding: spacing[padding] },
        isFlexible && { flex: 1 },
        style,
      ]}
      {...viewProps}
    />
  );
}

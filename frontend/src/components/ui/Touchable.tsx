import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { opacities } from '../../constants/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  /** Must contain the visible text, in order. Without it, screen readers read the content. */
  label?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: an accessible name, and pressed and disabled feedback. */
export function Touchable({ label, isDisabled, style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [
        pressed && { opacity: opacities.pressed },
        isDisabled && { opacity: opacities.disabled },
        style,
      ]}
      {...pressableProps}
    />
  );
}

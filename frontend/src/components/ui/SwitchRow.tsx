import { Switch } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { playSelectionHaptic } from '../../services/haptics';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // The native switch ignores `aria-label`.
          accessibilityLabel={rowProps.title}
          value={value}
          disabled={isDisabled}
          onValueChange={(nextValue) => {
            playSelectionHaptic();
            onChange(nextValue);
          }}
          hitSlop={12}
          trackColor={{ true: colors.primary, false: colors.border }}
          thumbColor={colors.onBrand}
        />
      }
    />
  );
}

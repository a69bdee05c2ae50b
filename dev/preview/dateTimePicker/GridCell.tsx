import { View } from 'react-native';

import { Text } from '../../../frontend/src/components/ui/Text';
import { Touchable } from '../../../frontend/src/components/ui/Touchable';
import { radii, sizes } from '../../../frontend/src/constants/theme';
import { createStyles } from '../../../frontend/src/hooks/useTheme';

interface GridCellProps {
  text: string;
  label: string;
  columnCount: number;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function GridCell({ text, columnCount, isSelected, ...touchableProps }: GridCellProps) {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      role="radio"
      aria-checked={isSelected}
      style={[styles.cell, { width: `${100 / columnCount}%` }]}
    >
      <View style={[styles.disc, isSelected && styles.selectedDisc]}>
        <Text
          variant={isSelected ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onPrimary' : 'text'}
          isTabular
        >
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: { height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  selectedDisc: { backgroundColor: colors.primary },
}));

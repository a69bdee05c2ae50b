import { View } from 'react-native';
import { spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { Text } from './Text';

export function NumberPlate({ plate }: { plate: string }) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`Number plate ${plate}`} style={styles.plate}>
      <View style={styles.frame}>
        <Text variant="section" color="onPlate" maxFontSizeMultiplier={1.4} isTabular>
          {plate}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  plate: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    padding: 2,
    borderRadius: 8,
    backgroundColor: colors.plate,
  },
  frame: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.onPlate,
  },
}));

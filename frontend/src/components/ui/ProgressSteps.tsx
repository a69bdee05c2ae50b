import { View } from 'react-native';
import { radii } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface ProgressStepsProps {
  steps: readonly string[];
  currentIndex: number;
}

export function ProgressSteps({ steps, currentIndex }: ProgressStepsProps) {
  const styles = useStyles();
  return (
    <Row
      gap="xs"
      align="flex-start"
      accessible
      role="progressbar"
      aria-label={`Step ${currentIndex + 1} of ${steps.length}: ${steps[currentIndex]}`}
    >
      {steps.map((step, index) => (
        <Stack key={step} gap="sm" isFlexible>
          <View style={[styles.bar, index <= currentIndex && styles.reached]} />
          <Text
            variant="caption"
            color={index === currentIndex ? 'primary' : 'secondaryText'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            adjustsFontSizeToFit
          >
            {step}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { height: 4, borderRadius: radii.full, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
}));

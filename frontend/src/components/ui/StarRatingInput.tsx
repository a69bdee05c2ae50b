import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { playSelectionHaptic } from '../../services/haptics';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

const RATING_WORDS = ['Poor', 'Fair', 'Good', 'Very good', 'Excellent'];

interface StarRatingInputProps {
  label: string;
  value: number | null;
  onChange: (stars: number) => void;
}

export function StarRatingInput({ label, value, onChange }: StarRatingInputProps) {
  return (
    <Row gap="none" align="flex-start" role="radiogroup" aria-label={label}>
      {RATING_WORDS.map((word, index) => {
        const stars = index + 1;
        const isFilled = stars <= (value ?? 0);
        return (
          <Touchable
            key={word}
            label={`${stars} ${stars === 1 ? 'star' : 'stars'}, ${word}`}
            role="radio"
            aria-checked={stars === value}
            onPress={() => {
              playSelectionHaptic();
              onChange(stars);
            }}
            style={styles.star}
          >
            <Icon
              name={isFilled ? 'star' : 'star-outline'}
              size={40}
              color={isFilled ? 'star' : 'secondaryText'}
            />
            <Text
              variant="caption"
              color={stars === value ? 'text' : 'secondaryText'}
              align="center"
              maxFontSizeMultiplier={1.1}
            >
              {word}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ star: { flex: 1, alignItems: 'center', gap: spacing.sm } });

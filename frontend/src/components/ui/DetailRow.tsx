import { StyleSheet } from 'react-native';
import type { ColorRole } from '../../constants/theme';
import { Row } from './Row';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorRole;
  /** Emphasises the total of a list of amounts. */
  isTotal?: boolean;
}

export function DetailRow({ label, value, valueColor, isTotal = false }: DetailRowProps) {
  return (
    <Row align="baseline" justify="space-between" accessible>
      <Text
        variant={isTotal ? 'bodyStrong' : 'body'}
        color={isTotal ? 'text' : 'secondaryText'}
        isFlexible
      >
        {label}
      </Text>
      <Text
        variant={isTotal ? 'section' : 'bodyStrong'}
        color={valueColor}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '60%' } });

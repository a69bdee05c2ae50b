import { formatAmount, type MinorUnits } from '@farelane/domain';
import { View } from 'react-native';

import { radii, type TextVariant } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createStyles } from '../../hooks/useTheme';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

interface RouteSummaryProps {
  route: Record<'pickup' | 'dropoff', { label: string; address?: string | null }>;
  amount?: MinorUnits;
  amountCaption?: string;
  amountVariant?: TextVariant;
}

/** Pickup over drop-off, joined by a line, with an optional amount at the right. */
export function RouteSummary({
  route,
  amount,
  amountCaption,
  amountVariant = 'section',
}: RouteSummaryProps) {
  const styles = useStyles();
  // Beside the amount, large text would break a place name in the middle of a word.
  const isLargeText = useIsLargeText();
  return (
    <Stack gap="md" style={isLargeText ? null : styles.row}>
      <Stack gap="none" isFlexible={!isLargeText}>
        {(['pickup', 'dropoff'] as const).map((end) => (
          <Row key={end} gap="md" align="stretch">
            <View style={styles.rail}>
              <View style={styles[end]} />
              {end === 'pickup' ? <View style={styles.connector} /> : null}
            </View>
            <Stack gap="none" isFlexible style={end === 'pickup' ? styles.pickupText : null}>
              <Text
                variant="bodyStrong"
                numberOfLines={2}
                aria-label={`${end === 'pickup' ? 'From' : 'To'} ${route[end].label}`}
              >
                {route[end].label}
              </Text>
              {route[end].address ? (
                <Text variant="detail" color="secondaryText">
                  {route[end].address}
                </Text>
              ) : null}
            </Stack>
          </Row>
        ))}
      </Stack>
      {amount === undefined ? null : (
        <Stack
          align="flex-end"
          gap={isLargeText || amountVariant === 'section' ? 'sm' : 'xs'}
          style={isLargeText ? styles.amountRow : null}
        >
          <Text variant={amountVariant} isTabular>
            {formatAmount(amount)}
          </Text>
          <Text variant="detail" color="secondaryText">
            {amountCaption}
          </Text>
        </Stack>
      )}
    </Stack>
  );
}

const MARKER_SIZE = 10;

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  amountRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  rail: { width: MARKER_SIZE, alignItems: 'center', paddingTop: 6 },
  pickup: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.success,
  },
  dropoff: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: 2,
    backgroundColor: colors.danger,
  },
  connector: {
    flex: 1,
    width: 2,
    marginTop: 4,
    marginBottom: -2,
    borderRadius: 1,
    backgroundColor: colors.border,
  },
  pickupText: { paddingBottom: 8 },
}));

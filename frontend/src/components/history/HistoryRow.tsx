import { formatRoute, type TripRequest } from '@farelane/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { Button } from '../ui/Button';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import type { HistoryEntry } from './historyEntries';
import { PastItineraryCard } from './PastItineraryCard';

interface HistoryRowProps extends HistoryEntry {
  onDelete: (request: TripRequest) => void;
}

export const HistoryRow = memo(function HistoryRow({
  source,
  monthTitle,
  onDelete,
}: HistoryRowProps) {
  const navigation = useNavigation();

  function renderAction() {
    const buttonProps = { variant: 'neutral', isCompact: true, isFlexible: true } as const;
    if (!('fare' in source)) {
      return (
        <Button
          {...buttonProps}
          label="Delete"
          accessibilityLabel={`Delete, ${formatRoute(source)}`}
          icon="trash-outline"
          onPress={() => onDelete(source)}
        />
      );
    }
    return (
      source.paymentRef !== null && (
        <Button
          {...buttonProps}
          label="Receipt"
          accessibilityLabel={`Receipt, ${formatRoute(source)}`}
          icon="receipt-outline"
          onPress={() => navigation.navigate('Receipt', { tripId: source.id })}
        />
      )
    );
  }

  return (
    <Stack gap="sm">
      {monthTitle && (
        <Text variant="label" color="secondaryText" role="heading" style={styles.month}>
          {monthTitle}
        </Text>
      )}
      <PastItineraryCard source={source} action={renderAction()} />
    </Stack>
  );
});

const styles = StyleSheet.create({ month: { paddingTop: spacing.xs, paddingLeft: spacing.lg } });

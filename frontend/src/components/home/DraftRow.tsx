import { formatRoute } from '@farelane/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { discardTripDraft, useTripDraftStore } from '../../store/tripDraftStore';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';

/** Leads back to a Trip Form that was left unsent. */
export function DraftRow() {
  const navigation = useNavigation();
  const { pickup, dropoff } = useTripDraftStore();
  const [isDiscarding, setIsDiscarding] = useState(false);
  if (!pickup || !dropoff) return null;
  const routeName = formatRoute({ pickup, dropoff });
  return (
    <Card variant="inset" padding="none">
      <View style={styles.row}>
        <ListRow
          icon="create-outline"
          title="Continue your draft"
          detail={routeName}
          onPress={() => navigation.navigate('TripForm')}
          trailing={
            <IconButton
              icon="close"
              label="Discard draft"
              variant="plain"
              color="secondaryText"
              onPress={() => setIsDiscarding(true)}
            />
          }
        />
      </View>
      <ConfirmSheet
        isVisible={isDiscarding}
        isDestructive
        title="Discard this draft?"
        message={`What you entered for ${routeName} will be removed from this phone.`}
        confirmLabel="Yes, discard draft"
        cancelLabel="Keep draft"
        onClose={() => setIsDiscarding(false)}
        onConfirm={() => {
          setIsDiscarding(false);
          discardTripDraft();
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ row: { paddingLeft: spacing.md, paddingRight: spacing.xs } });

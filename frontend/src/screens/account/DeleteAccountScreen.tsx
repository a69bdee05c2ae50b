import { formatRoute } from '@farelane/domain';
import { useState } from 'react';

import { DeletionConsequences } from '../../components/account/DeletionConsequences';
import { SendButton } from '../../components/data/SendButton';
import { SendSheet } from '../../components/data/SendSheet';
import { StackScreen } from '../../components/data/StackScreen';
import { Banner } from '../../components/ui/Banner';
import { Text } from '../../components/ui/Text';
import { useCommand } from '../../hooks/useAction';
import { useLiveData } from '../../hooks/useLiveData';
import { useUser } from '../../hooks/useUser';
import type { ScreenProps } from '../../navigation/routes';
import { getActiveTripsSource } from '../../services/sources/tripSources';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { id: userId, role } = useUser();
  const activeTrip = useLiveData(getActiveTripsSource(role, userId)).data?.[0];
  const deletion = useCommand('deleteAccount');
  const [isConfirming, setIsConfirming] = useState(false);

  function closeConfirmation(): void {
    setIsConfirming(false);
    deletion.reset();
  }

  return (
    <StackScreen
      title="Delete account"
      footer={
        <SendButton
          label="Delete my account"
          variant="danger"
          isDisabled={activeTrip !== undefined}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      {activeTrip ? (
        <Banner
          tone="warning"
          title="You have an unfinished trip"
          detail={`Finish or cancel ${formatRoute(activeTrip)} before you delete your account.`}
          action={{
            label: 'Open trip',
            onPress: () =>
              navigation.push(role === 'rider' ? 'TripDetail' : 'OperatorTrip', {
                tripId: activeTrip.id,
              }),
          }}
        />
      ) : (
        <Text color="secondaryText">
          This can’t be undone. Trips, payments and refunds must be finished first.
        </Text>
      )}
      <DeletionConsequences role={role} />
      {/* On success the root navigator sees the deleted user document and signs out. */}
      <SendSheet
        isVisible={isConfirming}
        title="Delete your account?"
        message="You’ll be signed out on every phone, and nobody can bring this account back."
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.errorMessage}
        onConfirm={() => void deletion.run({})}
        onClose={closeConfirmation}
      />
    </StackScreen>
  );
}

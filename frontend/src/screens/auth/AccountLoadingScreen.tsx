import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

import { LoadingState } from '../../components/data/LoadingState';
import { Logo } from '../../components/illustrations/Logo';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { Stack } from '../../components/ui/Stack';
import { useBackend } from '../../hooks/useBackend';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { Loadable } from '../../hooks/useLiveData';
import { signOutUser } from '../../services/auth';
import { showToast } from '../../store/toastStore';

interface AccountLoadingScreenProps {
  loadable: Loadable<unknown>;
  /** Deletion, on this phone or another, ends the sign-in. */
  isDeleted?: boolean;
}

export function AccountLoadingScreen({ loadable, isDeleted = false }: AccountLoadingScreenProps) {
  const { client } = useBackend();
  const isStuck = useIsOffline() || loadable.failure !== null;

  useEffect(() => void hideAsync(), []);
  useEffect(() => {
    if (!isDeleted) return;
    void signOutUser(client).then(() =>
      showToast({ title: 'Your account was deleted', tone: 'success' }),
    );
  }, [client, isDeleted]);

  return (
    <Screen
      background="surface"
      footer={
        isStuck ? (
          <Button label="Sign out" variant="text" onPress={() => void signOutUser(client)} />
        ) : null
      }
    >
      <LoadingState
        loadable={loadable}
        skeleton={
          <Stack
            isFlexible
            align="center"
            justify="center"
            role="progressbar"
            aria-label="Opening your account"
          >
            <Logo size={88} />
          </Stack>
        }
      />
    </Screen>
  );
}

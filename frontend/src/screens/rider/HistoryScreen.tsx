import { formatRoute, type TripRequest } from '@farelane/domain';
import { useState } from 'react';

import { PagedCardList } from '../../components/data/PagedCardList';
import { StackScreen } from '../../components/data/StackScreen';
import { HistoryRow } from '../../components/history/HistoryRow';
import { useHistory } from '../../components/history/useHistory';
import { EmptyIllustration } from '../../components/illustrations/EmptyIllustration';
import { DeleteRequestSheet } from '../../components/quotes/DeleteRequestSheet';
import { EmptyState } from '../../components/ui/EmptyState';
import type { ScreenProps } from '../../navigation/routes';

export function HistoryScreen({ navigation }: ScreenProps<'History'>) {
  const history = useHistory();
  const [requestToDelete, setRequestToDelete] = useState<TripRequest | null>(null);
  return (
    <StackScreen title="History" isScrollable={false}>
      <PagedCardList
        list={history}
        getKey={({ source }) => source.id}
        renderCard={(entry) => <HistoryRow {...entry} onDelete={setRequestToDelete} />}
        emptyState={
          <EmptyState
            illustration={<EmptyIllustration icon="time-outline" />}
            title="No past trips"
            detail="Finished trips and their receipts will be here."
            action={{
              label: 'Plan trip',
              icon: 'search-outline',
              onPress: () => navigation.navigate('AddressSearch'),
            }}
          />
        }
      />
      {requestToDelete && (
        <DeleteRequestSheet
          requestId={requestToDelete.id}
          requestName={formatRoute(requestToDelete)}
          onClose={() => setRequestToDelete(null)}
        />
      )}
    </StackScreen>
  );
}

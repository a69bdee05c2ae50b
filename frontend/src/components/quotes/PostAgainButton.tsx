import {
  formatAmount,
  formatDateTime,
  getRebookingTimes,
  SECOND_MS,
  type TripRequest,
} from '@farelane/domain';

import { useCommand } from '../../hooks/useAction';
import { useNewId } from '../../hooks/useNewId';
import { useServerNow } from '../../hooks/useServerTime';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { SendButton } from '../data/SendButton';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Text } from '../ui/Text';

/** Posts a closed request again in one tap, under the time and price that it will have. */
export function PostAgainButton({ request }: { request: TripRequest }) {
  const navigation = useStackNavigation();
  const requestId = useNewId();
  const rebookRequest = useCommand('rebookRequest');

  async function postAgain() {
    const result = await rebookRequest.run({ requestId, previousRequestId: request.id });
    if (result.isOk) navigation.replace('QuoteBoard', result.output);
  }

  return (
    <>
      <ErrorBanner message={rebookRequest.errorMessage} />
      <RebookingCaption request={request} />
      <SendButton
        label="Post again"
        icon="refresh"
        isLoading={rebookRequest.isPending}
        onPress={() => void postAgain()}
      />
    </>
  );
}

function RebookingCaption({ request }: { request: TripRequest }) {
  const { pickupAt, returnAt } = getRebookingTimes(request, useServerNow(SECOND_MS));
  return (
    <Text variant="detail" color="secondaryText" align="center">
      {pickupAt === request.pickupAt ? 'Pickup' : 'New pickup'} {formatDateTime(pickupAt)} · Offer{' '}
      {formatAmount(request.proposedPrice)}
      {returnAt !== null && `\nReturn ${formatDateTime(returnAt)}`}
    </Text>
  );
}

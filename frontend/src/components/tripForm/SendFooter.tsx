import { formatAmount, formatDateTime, parseAmount } from '@farelane/domain';

import { useIsOffline } from '../../hooks/useIsOffline';
import { SendButton } from '../data/SendButton';
import { FieldMessage } from '../ui/FieldMessage';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { getReturnAt } from './tripFormValues';
import type { TripFormState } from './useTripForm';

/** Repeats the time and price, so that both are on screen however far the form is scrolled. */
export function SendFooter({ tripForm }: { tripForm: TripFormState }) {
  const { form, estimate, submission, priceText, routeError, sendRequest } = tripForm;
  const isOffline = useIsOffline();
  const price = parseAmount(priceText);
  const { isForSomeoneElse, passengerName } = form.values;
  const returnAt = getReturnAt(form.values);
  const isAwaitingGuide = priceText === '' && estimate.isFetching;
  const sendError = submission.earlierRequest ? undefined : submission.errorMessage;
  return (
    <>
      <FieldMessage
        error={sendError}
        hint={isOffline ? 'Your draft is kept until you’re back online.' : null}
      />
      <Row justify="space-between">
        <Stack gap="none" isFlexible>
          <Text variant="label" maxFontSizeMultiplier={1.4}>
            {formatDateTime(form.values.pickupAt)}
          </Text>
          {returnAt !== null && (
            <Text variant="detail" color="secondaryText" maxFontSizeMultiplier={1.4}>
              Return {formatDateTime(returnAt)}
            </Text>
          )}
          {isForSomeoneElse && (
            <Text
              variant="detail"
              color="secondaryText"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              For {passengerName.trim() || 'someone else'}
            </Text>
          )}
        </Stack>
        {price !== null && (
          <Text variant="section" isTabular maxFontSizeMultiplier={1.4}>
            {formatAmount(price)}
          </Text>
        )}
      </Row>
      <SendButton
        label="Send request"
        isLoading={submission.isPending}
        isDisabled={isAwaitingGuide || routeError !== undefined}
        onPress={sendRequest}
      />
    </>
  );
}

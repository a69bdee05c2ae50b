import { commandSchemas, getFieldErrors, limits, type Trip } from '@farelane/domain';
import { z } from 'zod';

import { SendButton } from '../../components/data/SendButton';
import { StackScreen } from '../../components/data/StackScreen';
import { ArrivalSummary } from '../../components/riderTrip/ArrivalSummary';
import { TripDocumentScreen } from '../../components/trips/TripDocumentScreen';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { FieldMessage } from '../../components/ui/FieldMessage';
import { FormTextField } from '../../components/ui/FormTextField';
import { Stack } from '../../components/ui/Stack';
import { StarRatingInput } from '../../components/ui/StarRatingInput';
import { Text } from '../../components/ui/Text';
import { getFailureMessage } from '../../constants/failureMessages';
import { useCommand } from '../../hooks/useAction';
import { useCanRateTrip } from '../../hooks/useCanRateTrip';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../store/toastStore';

const draftSchema = z.object({ stars: z.number().nullable(), comment: z.string() });

export function RateTripScreen({ route }: ScreenProps<'RateTrip'>) {
  return (
    <TripDocumentScreen tripId={route.params.tripId} title="Rate trip">
      {(trip) => <RatingForm trip={trip} />}
    </TripDocumentScreen>
  );
}

function RatingForm({ trip }: { trip: Trip }) {
  const navigation = useStackNavigation();
  const rateTrip = useCommand('rateTrip');
  const canRate = useCanRateTrip(trip);
  const tripId = trip.id;
  const form = useDraftForm({
    draftKey: `rating:${tripId}`,
    draftSchema,
    initialValues: { stars: null, comment: '' },
    validate: (values) => getFieldErrors(commandSchemas.rateTrip, { ...values, tripId }),
    onSubmit: async (values) => {
      const { isOk } = await rateTrip.run(commandSchemas.rateTrip.parse({ ...values, tripId }));
      if (isOk) {
        showToast({ tone: 'success', title: 'Thanks for your rating' });
        if (navigation.isFocused()) navigation.popToTop();
      }
      return isOk;
    },
  });

  // The listener shows the trip as rated before the reply arrives.
  if (!canRate && !form.isSubmitting) {
    const reason = trip.ratingStars === null ? 'ratingWindowClosed' : 'alreadyRated';
    return (
      <StackScreen
        background="surface"
        backIcon="close"
        gap="xl"
        footer={<Button label="Done" onPress={navigation.popToTop} />}
      >
        <ArrivalSummary trip={trip} />
        <Banner tone="neutral" icon="star-outline" title={getFailureMessage({ reason })} />
      </StackScreen>
    );
  }

  return (
    <StackScreen
      background="surface"
      backIcon="close"
      gap="xxl"
      footer={
        <>
          <ErrorBanner message={rateTrip.errorMessage} />
          <SendButton
            label="Submit rating"
            isLoading={form.isSubmitting}
            onPress={form.handleSubmit}
          />
        </>
      }
    >
      <ArrivalSummary trip={trip} />
      <Stack>
        <Text variant="section" align="center" role="heading">
          How was your trip?
        </Text>
        <StarRatingInput
          label="Rating"
          value={form.values.stars}
          onChange={(stars) => void form.setFieldValue('stars', stars)}
        />
        <FieldMessage error={form.touched.stars ? form.errors.stars : null} align="center" />
      </Stack>
      <FormTextField
        form={form}
        name="comment"
        label="Comment (optional)"
        hint="Other riders see it without your name."
        multiline
        characterLimit={limits.maxTextLength}
      />
    </StackScreen>
  );
}

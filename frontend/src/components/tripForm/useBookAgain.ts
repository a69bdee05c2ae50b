import type { RequestDetails, Trip, TripRequest } from '@farelane/domain';
import { useNavigation } from '@react-navigation/native';

import { getFailureMessage } from '../../constants/failureMessages';
import { useAction } from '../../hooks/useAction';
import type { FirebaseClient } from '../../services/firebase';
import { readRequestDetails } from '../../services/requestReads';
import { getServerNow } from '../../store/clockStore';
import { saveDraft } from '../../store/draftStore';
import { fromExactPlace } from '../../store/placeChoice';
import { showToast } from '../../store/toastStore';
import { TRIP_FORM_DRAFT_KEY, updateTripDraft } from '../../store/tripDraftStore';
import { listDraftTexts } from './draftTexts';
import { getRepeatValues } from './tripFormValues';
import { useDraftReplacement } from './useDraftReplacement';

/** The places of a trip or request are rounded; a paid trip and a request's details hold the doors. */
async function readExactDetails(
  client: FirebaseClient,
  source: Trip | TripRequest,
): Promise<Omit<RequestDetails, 'riderId'> | null> {
  if (!('requestId' in source)) return readRequestDetails(client, source.id);
  return source.contact ?? readRequestDetails(client, source.requestId);
}

/** Opens the Trip Form filled in from an earlier trip or request. Needs a `ReplaceDraftSheet`. */
export function useBookAgain() {
  const navigation = useNavigation();
  const readDetails = useAction(readExactDetails);
  const { requestReplacement, sheetProps } = useDraftReplacement();

  async function openTripForm(source: Trip | TripRequest): Promise<void> {
    const result = await readDetails.run(source);
    const details = result.isOk ? result.output : null;
    if (!details) {
      const detail = getFailureMessage(result.isOk ? { reason: 'notFound' } : result.failure);
      showToast({ title: 'We couldn’t open this trip', detail, tone: 'danger' });
      return;
    }
    const route = {
      pickup: fromExactPlace(details.pickup),
      dropoff: fromExactPlace(details.dropoff),
    };
    const values = getRepeatValues(source, { route, passenger: details.passenger }, getServerNow());
    requestReplacement(listDraftTexts(), () => {
      saveDraft(TRIP_FORM_DRAFT_KEY, values);
      updateTripDraft({ ...route, submission: null });
      updateTripDraft({ prefilledTexts: listDraftTexts() });
      navigation.navigate('TripForm');
    });
  }

  function bookAgain(source: Trip | TripRequest): void {
    if (!readDetails.isPending) void openTripForm(source);
  }

  return { bookAgain, sheetProps };
}

import {
  type FareGuide,
  type FieldErrors,
  formatAmountDigits,
  getFareGuide,
  getLegCount,
  getRouteError,
  type RouteEstimate,
} from '@farelane/domain';
import { useEffect, useState } from 'react';

import { getFailureMessage } from '../../constants/failureMessages';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useRequestSubmission } from '../../hooks/useRequestSubmission';
import { useRouteEstimate } from '../../hooks/useRouteEstimate';
import { playErrorHaptic, playSuccessHaptic } from '../../services/haptics';
import { getServerNow } from '../../store/clockStore';
import { saveDraft } from '../../store/draftStore';
import { type PlannedRoute, TRIP_FORM_DRAFT_KEY } from '../../store/tripDraftStore';
import {
  getDefaultValues,
  getReturnAt,
  getRouteKey,
  refreshStalePickup,
  toFormErrors,
  toTripPlanInput,
  tripFormSchema,
  type TripFormValues,
  validateTripForm,
} from './tripFormValues';

/** From the top of the form to its bottom. */
const FIELD_ORDER = [
  'pickupAt',
  'returnAt',
  'priceText',
  'note',
  'pickupAddress',
  'dropoffAddress',
  'passengerName',
  'passengerPhone',
];

function getGuide(values: TripFormValues, estimate: RouteEstimate | undefined): FareGuide | null {
  if (!estimate) return null;
  const distanceKm = estimate.distanceKm * getLegCount(values.tripType);
  return getFareGuide({ ...values, returnAt: getReturnAt(values), distanceKm });
}

export function useTripForm(route: PlannedRoute, onSent: (requestId: string) => void) {
  const estimate = useRouteEstimate(route);
  const submission = useRequestSubmission();
  /** A new object for each refused attempt, so that the same field is revealed again. */
  const [rejection, setRejection] = useState<{ field: string } | null>(null);
  const routeKey = getRouteKey(route);

  function getPriceText(values: TripFormValues): string {
    if (values.pricedRouteKey === routeKey) return values.priceText;
    const guide = getGuide(values, estimate.data);
    return guide ? formatAmountDigits(guide.suggested) : '';
  }

  const getPlan = (values: TripFormValues) => toTripPlanInput(values, route, getPriceText(values));
  const validateValues = (values: TripFormValues) =>
    validateTripForm(getPlan(values), getPriceText(values), getServerNow());

  function revealFirstError(errors: FieldErrors): void {
    const field = FIELD_ORDER.find((name) => name in errors);
    if (!field) return;
    playErrorHaptic();
    setRejection({ field });
  }

  const form = useDraftForm<TripFormValues>({
    draftKey: TRIP_FORM_DRAFT_KEY,
    draftSchema: tripFormSchema.transform((values) => refreshStalePickup(values, getServerNow())),
    initialValues: getDefaultValues(getServerNow()),
    validate: validateValues,
    onSubmit: async (values, { setErrors }) => {
      // The default time is stored too, so that a retry after a restart sends the same plan.
      saveDraft(TRIP_FORM_DRAFT_KEY, values);
      const result = await submission.sendPlan(getPlan(values));
      if (result.isOk) {
        playSuccessHaptic();
        onSent(result.output.requestId);
      } else {
        const errors = toFormErrors(result.failure.fieldErrors ?? {});
        setErrors(errors);
        revealFirstError(errors);
      }
      return result.isOk;
    },
  });

  // The fare guide is no form value, so its arrival does not clear "Enter a price" by itself.
  const { validateForm } = form;
  useEffect(() => {
    if (estimate.data) void validateForm();
  }, [estimate.data, validateForm]);

  const noRoadFailure = estimate.failure?.reason === 'noRoadConnection' ? estimate.failure : null;
  return {
    form,
    estimate,
    submission,
    rejection,
    guide: getGuide(form.values, estimate.data),
    priceText: getPriceText(form.values),
    routeError: noRoadFailure ? getFailureMessage(noRoadFailure) : getRouteError(route),
    changeValues: (changes: Partial<TripFormValues>) =>
      void form.setValues((values) => ({ ...values, ...changes })),
    changePrice: (priceText: string) =>
      void form.setValues((values) => ({ ...values, priceText, pricedRouteKey: routeKey })),
    sendRequest: () => {
      revealFirstError(validateValues(form.values));
      void form.submitForm();
    },
  };
}

export type TripFormState = ReturnType<typeof useTripForm>;

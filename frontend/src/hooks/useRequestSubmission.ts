import { type CommandInput, getRequestStatus } from '@farelane/domain';
import { randomUUID } from 'expo-crypto';

import { getRequestSource } from '../services/sources/requestSources';
import { getServerNow } from '../store/clockStore';
import { updateTripDraft, useTripDraftStore } from '../store/tripDraftStore';
import { useCommand } from './useAction';
import { useLiveData } from './useLiveData';

type Plan = Omit<CommandInput<'createRequest'>, 'requestId'>;

/**
 * Sends the draft. The server answers a known id with the request that has it, so the id is reused
 * only for an unchanged plan: a lost reply then yields one request, and an edit is never dropped.
 */
export function useRequestSubmission() {
  const createRequest = useCommand('createRequest');
  const submission = useTripDraftStore((state) => state.submission);
  const isUnanswered = submission !== null && !createRequest.isPending;
  const { data: earlierRequest } = useLiveData(
    isUnanswered ? getRequestSource(submission.requestId) : null,
  );

  function sendPlan(plan: Plan) {
    const planKey = JSON.stringify(plan);
    const lastSubmission = useTripDraftStore.getState().submission;
    const earlierStatus = earlierRequest && getRequestStatus(earlierRequest, getServerNow());
    const hasEarlierEnded = earlierStatus === 'expired' || earlierStatus === 'cancelled';
    const requestId =
      lastSubmission?.planKey === planKey && !hasEarlierEnded
        ? lastSubmission.requestId
        : randomUUID();
    updateTripDraft({ submission: { requestId, planKey } });
    return createRequest.run({ ...plan, requestId });
  }

  return {
    sendPlan,
    isPending: createRequest.isPending,
    /** Field errors are shown at their fields instead. */
    errorMessage: createRequest.failure?.fieldErrors ? undefined : createRequest.errorMessage,
    /** Set when an attempt that got no reply turns out to have been saved. */
    earlierRequest: earlierRequest ?? null,
  };
}

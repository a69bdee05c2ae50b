import { z } from 'zod';

import { clearDraft } from './draftStore';
import { createPersistedStore } from './persistedStore';
import { type PlaceChoice, placeChoiceSchema } from './placeChoice';

/** The draft of the Trip Form's own fields. Its places are in this store, as several screens set them. */
export const TRIP_FORM_DRAFT_KEY = 'tripForm';

export type RouteEnd = 'pickup' | 'dropoff';
export type PlannedRoute = Record<RouteEnd, PlaceChoice>;

export const routeEndLabels: Record<RouteEnd, string> = { pickup: 'Pickup', dropoff: 'Drop-off' };

const tripDraftSchema = z.object({
  pickup: placeChoiceSchema.nullable(),
  dropoff: placeChoiceSchema.nullable(),
  /** The last attempt to send this draft. It may have reached the server although no reply came. */
  submission: z.object({ requestId: z.string(), planKey: z.string() }).nullable(),
  /** What Book again or a saved place filled in. Replacing it loses nothing that the rider typed. */
  prefilledTexts: z.array(z.string()),
});
type TripDraft = z.infer<typeof tripDraftSchema>;

const emptyDraft: TripDraft = { pickup: null, dropoff: null, submission: null, prefilledTexts: [] };

export const useTripDraftStore = createPersistedStore({
  name: 'tripDraft',
  scope: 'account',
  schema: tripDraftSchema,
  initialState: emptyDraft,
});

export function updateTripDraft(changes: Partial<TripDraft>): void {
  useTripDraftStore.setState(changes);
}

export function discardTripDraft(): void {
  useTripDraftStore.setState(emptyDraft);
  clearDraft(TRIP_FORM_DRAFT_KEY);
}

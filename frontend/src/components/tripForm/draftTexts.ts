import { readDraft } from '../../store/draftStore';
import { TRIP_FORM_DRAFT_KEY, useTripDraftStore } from '../../store/tripDraftStore';
import { tripFormSchema } from './tripFormValues';

export function listDraftAddresses(): string[] {
  const { pickup, dropoff } = useTripDraftStore.getState();
  return [pickup?.address ?? '', dropoff?.address ?? ''];
}

/** The contents of every text field of the unsent trip. */
export function listDraftTexts(): string[] {
  const values = readDraft(TRIP_FORM_DRAFT_KEY, tripFormSchema);
  if (!values) return listDraftAddresses();
  const { priceText, note, passengerName, passengerPhone } = values;
  return [...listDraftAddresses(), priceText, note, passengerName, passengerPhone];
}

/** Whether any of `texts` came from the rider and not from a shortcut that filled in the draft. */
export function hasTypedText(texts: string[]): boolean {
  const { prefilledTexts } = useTripDraftStore.getState();
  return texts.some((text) => text.trim() !== '' && !prefilledTexts.includes(text));
}

import { act, renderHook } from '@testing-library/react-native';

import { saveDraft } from '../../store/draftStore';
import { discardTripDraft, TRIP_FORM_DRAFT_KEY, updateTripDraft } from '../../store/tripDraftStore';
import { listDraftTexts } from './draftTexts';
import { getDefaultValues } from './tripFormValues';
import { useDraftReplacement } from './useDraftReplacement';

const saveNote = (note: string) => saveDraft(TRIP_FORM_DRAFT_KEY, { ...getDefaultValues(0), note });

function requestReplacement() {
  const replaceDraft = jest.fn();
  const { result } = renderHook(useDraftReplacement);
  act(() => result.current.requestReplacement(listDraftTexts(), replaceDraft));
  return { replaceDraft, result };
}

afterEach(discardTripDraft);

test('replaces a draft without text at once', () => {
  saveNote('');

  expect(requestReplacement().replaceDraft).toHaveBeenCalled();
});

test('replaces a draft whose text was all prefilled at once', () => {
  saveNote('Two suitcases');
  updateTripDraft({ prefilledTexts: listDraftTexts() });

  expect(requestReplacement().replaceDraft).toHaveBeenCalled();
});

test('asks before it replaces typed text', () => {
  saveNote('Two suitcases');

  const { replaceDraft, result } = requestReplacement();

  expect(result.current.sheetProps.isVisible).toBe(true);
  expect(replaceDraft).not.toHaveBeenCalled();
});

test('replaces typed text after confirmation', () => {
  saveNote('Two suitcases');
  const { replaceDraft, result } = requestReplacement();

  act(() => result.current.sheetProps.onConfirm());

  expect(replaceDraft).toHaveBeenCalled();
});

import { useState } from 'react';

import { hasTypedText } from './draftTexts';

/** Asks before a shortcut overwrites typed text. Render a `ReplaceDraftSheet` with `sheetProps`. */
export function useDraftReplacement() {
  const [pending, setPending] = useState<{ replaceDraft: () => void } | null>(null);

  function requestReplacement(overwrittenTexts: string[], replaceDraft: () => void): void {
    if (hasTypedText(overwrittenTexts)) setPending({ replaceDraft });
    else replaceDraft();
  }

  return {
    requestReplacement,
    sheetProps: {
      isVisible: pending !== null,
      onClose: () => setPending(null),
      onConfirm: () => {
        setPending(null);
        pending?.replaceDraft();
      },
    },
  };
}

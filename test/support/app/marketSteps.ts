import { fireEvent, screen } from '@testing-library/react-native';

import type { Actor } from '../actors/actors';
import { renderApp } from './renderApp';
import { pressButton } from './riderSteps';

export const REQUEST_CARD_NAME = 'To Mysore Palace';

/** Starts the app, and opens the one request of the operator's feed. */
export async function openOnlyRequest(operator: Actor) {
  const app = await renderApp({ user: operator });
  await pressButton(REQUEST_CARD_NAME);
  return app;
}

export async function openFromMenu(operator: Actor, itemName: string): Promise<void> {
  await renderApp({ user: operator });
  await pressButton('Menu');
  // The drawer slides in through an animation that Jest does not run, so it still counts as hidden.
  fireEvent.press(await screen.findByLabelText(itemName, { includeHiddenElements: true }));
}

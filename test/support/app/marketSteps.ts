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
  await pressButton(itemName);
}

export async function selectOption(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

import { fireEvent, screen } from '@testing-library/react-native';

import type { Actor } from '../actors/actors';
import { renderApp } from './renderApp';

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Starts the app, and opens the rider's one active request or trip from Home. */
export async function openBooking(rider: Actor, options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ user: rider, ...options });
  await pressButton('To Mysore Palace');
  return app;
}

/** Takes the one quote on the board as far as the card form. */
export async function acceptOnlyQuote(): Promise<void> {
  await pressButton(/^Accept ₹.* from/);
  await pressButton(/^Accept and pay/);
  await screen.findByText('Pay by card');
}

export function fillCard(cardNumber: string): void {
  fireEvent.changeText(screen.getByLabelText('Card number'), cardNumber);
  fireEvent.changeText(screen.getByLabelText('Expiry'), '08/39');
  fireEvent.changeText(screen.getByLabelText('CVV'), '123');
  fireEvent.changeText(screen.getByLabelText('Name on card'), 'Ananya Rao');
}

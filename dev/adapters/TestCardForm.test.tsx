import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import type { CardFormHandle } from '../../frontend/src/adapters/types';
import { TEST_CARDS } from '../../test/fakes/testCards';
import { TestCardForm } from './TestCardForm';

async function tokenizeCard(cardNumber: string) {
  const ref = createRef<CardFormHandle>();
  render(<TestCardForm ref={ref} />);
  const values = { 'Card number': cardNumber, Expiry: '1299', CVV: '123', 'Name on card': 'Asha' };
  for (const [label, text] of Object.entries(values)) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  }
  return await act(() => ref.current.tokenize());
}

it('returns the token of a valid card', async () => {
  expect(await tokenizeCard(TEST_CARDS.approve.number)).toBe(TEST_CARDS.approve.token);
});

it('returns null and shows the error of an invalid card', async () => {
  expect(await tokenizeCard('4242')).toBeNull();
  expect(screen.getByText('Enter the 16 digits on your card.')).toBeOnTheScreen();
});

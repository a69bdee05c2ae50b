import { fireEvent, screen, waitFor } from '@testing-library/react-native';

export async function chooseOption(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

/** Waits until the field shows the text, since the tree renders outside `act`. */
export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(text));
}

export const waitUntilTextGone = (text: string | RegExp): Promise<void> =>
  waitFor(() => expect(screen.queryByText(text)).toBeNull());

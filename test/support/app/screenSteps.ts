import { fireEvent, screen, waitFor } from '@testing-library/react-native';

export async function chooseOption(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

/** Waits until the field shows the text, since the tree renders outside `act`. */
export async function fillField(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(text));
}

// A failing `toBeNull` would print the element's whole fiber on every poll, which takes seconds.
export const waitUntilTextGone = (text: string | RegExp): Promise<void> =>
  waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());

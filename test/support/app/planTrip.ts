import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './riderSteps';
import { fillField } from './screenSteps';

export async function choosePlace(field: 'Pickup' | 'Drop-off', name: string): Promise<void> {
  await fillField(field, name);
  const [firstResult] = await screen.findAllByRole('button', { name: new RegExp(`^${name}, `) });
  fireEvent.press(firstResult);
}

/** From Rider Home to a priced Trip Form, with the current location as the pickup. */
export async function openTripForm(destination = 'Mysuru Palace'): Promise<void> {
  await pressButton('Plan trip');
  await screen.findByText('Pickup · Current location', { includeHiddenElements: true });
  await choosePlace('Drop-off', destination);
  await screen.findByText(/^Fare guide/);
}

export async function chooseTime(field: RegExp, time: number): Promise<void> {
  await pressButton(field);
  fireEvent(await screen.findByTestId('date-time-picker'), 'confirm', time);
}

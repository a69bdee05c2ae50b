import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';

test('ignores a second press while loading', () => {
  const onPress = jest.fn();
  render(<Button label="Send request" onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Send request' }));

  screen.rerender(<Button label="Send request" onPress={onPress} isLoading />);
  fireEvent.press(screen.getByRole('button', { name: 'Send request', busy: true }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

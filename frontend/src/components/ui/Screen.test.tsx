import { fireEvent, render, screen, within } from '@testing-library/react-native';

import { Button } from './Button';
import { Screen } from './Screen';
import { TextField } from './TextField';

// Jest has no keyboard, so these tests check what the keyboard library is asked to do.
jest.mock('react-native-keyboard-controller', () => ({
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  KeyboardAwareScrollView: 'KeyboardAwareScrollView',
  KeyboardStickyView: 'KeyboardStickyView',
}));

function renderForm() {
  render(
    <Screen footer={<Button label="Save" onPress={jest.fn()} />}>
      <TextField label="Note" value="" onChangeText={jest.fn()} />
    </Screen>,
  );
}

test('the footer’s button moves up with the keyboard', () => {
  renderForm();

  const stickyView = screen.UNSAFE_getByType('KeyboardStickyView' as never);

  expect(within(stickyView).getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('a focused field scrolls clear of both the keyboard and the footer', () => {
  const footerHeight = 120;
  renderForm();

  fireEvent(screen.getByRole('button', { name: 'Save' }), 'layout', {
    nativeEvent: { layout: { width: 360, height: footerHeight } },
  });

  const scrollView = screen.UNSAFE_getByType('KeyboardAwareScrollView' as never);
  expect(within(scrollView).getByLabelText('Note')).toBeOnTheScreen();
  expect(scrollView.props.bottomOffset).toBeGreaterThan(footerHeight);
});

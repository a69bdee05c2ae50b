import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { hideToast, showToast } from '../../store/toastStore';
import { ToastHost } from './ToastHost';

beforeEach(() => {
  jest.useFakeTimers();
  hideToast();
  render(<ToastHost />);
});

afterEach(() => jest.useRealTimers());

test('announces a toast to screen readers', () => {
  act(() => showToast({ title: 'New quote', detail: '₹2,900' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('New quote. ₹2,900');
});

test('calls onPress when the toast is pressed', () => {
  const onPress = jest.fn();
  act(() => showToast({ title: 'New quote', onPress }));

  fireEvent.press(screen.getByRole('button', { name: 'New quote' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('hides a toast after 5 seconds', () => {
  act(() => showToast({ title: 'New quote' }));

  act(() => jest.advanceTimersByTime(5000));

  expect(screen.queryByText('New quote')).toBeNull();
});

import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

function renderSheet(sheetProps: Partial<ComponentProps<typeof ConfirmSheet>>) {
  render(
    <ConfirmSheet
      isVisible
      title="Cancel this trip?"
      confirmLabel="Cancel trip"
      onConfirm={jest.fn()}
      onClose={jest.fn()}
      {...sheetProps}
    />,
  );
}

test('renders nothing while it is not visible', () => {
  renderSheet({ isVisible: false });

  expect(screen.queryByText('Cancel this trip?')).toBeNull();
});

test('calls onConfirm when the confirm button is pressed', () => {
  const onConfirm = jest.fn();
  renderSheet({ onConfirm });

  fireEvent.press(screen.getByRole('button', { name: 'Cancel trip' }));

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('disables its close button while loading', () => {
  renderSheet({ isLoading: true });

  expect(screen.getByRole('button', { name: 'Close', disabled: true })).toBeTruthy();
});

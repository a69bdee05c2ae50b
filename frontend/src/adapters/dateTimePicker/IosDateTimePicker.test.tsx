import { fireEvent, render, screen } from '@testing-library/react-native';

import { IosDateTimePicker } from './IosDateTimePicker';

const SELECTION = Date.parse('2027-03-15T00:30+05:30');
const props = {
  title: 'Pickup date',
  mode: 'date',
  value: Date.parse('2027-03-01T00:30+05:30'),
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
} as const;

function selectTime(timestamp: number) {
  fireEvent(screen.getByTestId('date-time-picker'), 'change', { nativeEvent: { timestamp } });
}

beforeEach(() => {
  jest.clearAllMocks();
});

it("shows the region's time zone", () => {
  render(<IosDateTimePicker {...props} />);
  expect(screen.getByTestId('date-time-picker').props.timeZoneName).toBe('Asia/Kolkata');
});

it('keeps the selection across a re-render', () => {
  render(<IosDateTimePicker {...props} />);
  selectTime(SELECTION);
  screen.rerender(<IosDateTimePicker {...props} value={props.value + 1000} />);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(props.onConfirm).toHaveBeenCalledWith(SELECTION);
});

it('discards the selection on Close', () => {
  render(<IosDateTimePicker {...props} />);
  selectTime(SELECTION);
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(props.onCancel).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});

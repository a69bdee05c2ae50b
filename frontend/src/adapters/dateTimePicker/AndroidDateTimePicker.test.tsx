import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const VALUE = Date.parse('2027-03-15T00:30+05:30');
const props = {
  title: 'Pickup date',
  mode: 'date',
  value: VALUE,
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
} as const;

const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
});

it("opens in the region's time zone", () => {
  render(<AndroidDateTimePicker {...props} />);
  expect(getDialogOptions().timeZoneName).toBe('Asia/Kolkata');
});

it("widens the bounds to the region's whole days", () => {
  render(<AndroidDateTimePicker {...props} minimum={VALUE} maximum={VALUE} />);
  expect(getDialogOptions()).toMatchObject({
    minimumDate: new Date('2027-03-15T00:00:00.000+05:30'),
    maximumDate: new Date('2027-03-15T23:59:59.999+05:30'),
  });
});

it('does not reopen the dialog on a re-render', () => {
  render(<AndroidDateTimePicker {...props} />);
  screen.rerender(<AndroidDateTimePicker {...props} minimum={VALUE} onConfirm={jest.fn()} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('confirms through the latest callback', () => {
  const onConfirm = jest.fn();
  render(<AndroidDateTimePicker {...props} />);
  screen.rerender(<AndroidDateTimePicker {...props} onConfirm={onConfirm} />);
  getDialogOptions().onValueChange({}, new Date(VALUE));
  expect(onConfirm).toHaveBeenCalledWith(VALUE);
});

it('does not report the dismissal that unmounting causes', () => {
  render(<AndroidDateTimePicker {...props} />);
  screen.unmount();
  getDialogOptions().onDismiss();
  expect(props.onCancel).not.toHaveBeenCalled();
});

import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { MapScreen } from './MapScreen';
import { SheetList } from './SheetList';
import { Text } from './Text';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('pads the map by the height of the resting sheet', () => {
  const renderMap = jest.fn();

  render(<MapScreen renderMap={renderMap} maxSheetRatio={0.5} />);

  const expectedBottom = Math.round(Dimensions.get('window').height / 2);
  expect(renderMap).toHaveBeenLastCalledWith({ top: 0, bottom: expectedBottom });
});

test('renders the items of a sheet list', () => {
  const list = <SheetList data={['Mysuru']} renderItem={({ item }) => <Text>{item}</Text>} />;

  render(<MapScreen renderMap={jest.fn()} list={list} />);
  act(() => jest.runOnlyPendingTimers());

  expect(screen.getByText('Mysuru')).toBeTruthy();
});

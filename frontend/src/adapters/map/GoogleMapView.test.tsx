import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { darkTheme, lightTheme } from '../../constants/theme';
import type { MapViewProps } from '../types';
import { GoogleMapView } from './GoogleMapView';

const mockMapHandle = { animateCamera: jest.fn(), setCamera: jest.fn() };

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    PROVIDER_GOOGLE: 'google',
    default: function MapView({ ref, ...props }) {
      useImperativeHandle(ref, () => mockMapHandle);
      return <View {...props} testID="native-map" />;
    },
    Marker: (props) => <View {...props} />,
    Circle: (props) => <View {...props} testID="circle" />,
    Polyline: (props) => <View {...props} testID="polyline" />,
  };
});
jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));
jest.mock('react-native/Libraries/Utilities/useColorScheme', () => ({
  __esModule: true,
  default: jest.fn(),
}));

const BENGALURU = { lat: 12.97, lng: 77.59 };
const MYSURU = { lat: 12.3, lng: 76.64 };
const MYSURU_LAT_LNG = { latitude: 12.3, longitude: 76.64 };
const cameraAtMysuru = { centre: MYSURU, radiusKm: 2 };
const priceMarker = { id: 'request', kind: 'price', position: MYSURU, label: '₹2,800' } as const;

const getNativeMap = () => screen.getByTestId('native-map');
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

function renderMap(props: Partial<MapViewProps> = {}) {
  const initialProps = { camera: { centre: BENGALURU, radiusKm: 2 }, ...props };
  render(<GoogleMapView {...initialProps} />);
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
  fireEvent(getNativeMap(), 'mapReady');
  jest.clearAllMocks();
  return (nextProps: Partial<MapViewProps>) =>
    screen.rerender(<GoogleMapView {...initialProps} {...nextProps} />);
}

function moveMap(isGesture: boolean) {
  fireEvent(getNativeMap(), 'regionChangeStart', MYSURU_LAT_LNG, { isGesture });
  fireEvent(getNativeMap(), 'regionChangeComplete', MYSURU_LAT_LNG, { isGesture });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(useColorScheme).mockReturnValue('light');
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

afterEach(() => {
  jest.useRealTimers();
});

describe('camera', () => {
  it('animates to a new camera', () => {
    const updateProps = renderMap();
    updateProps({ camera: cameraAtMysuru });
    expect(mockMapHandle.animateCamera.mock.lastCall[0].center).toEqual(MYSURU_LAT_LNG);
  });

  it('ignores a new camera object with equal values', () => {
    const updateProps = renderMap({ camera: cameraAtMysuru });
    updateProps({ camera: { ...cameraAtMysuru } });
    expect(mockMapHandle.animateCamera).not.toHaveBeenCalled();
  });

  it('moves without animation under reduced motion', () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);
    const updateProps = renderMap();
    updateProps({ camera: cameraAtMysuru });
    expect(mockMapHandle.setCamera.mock.lastCall[0].center).toEqual(MYSURU_LAT_LNG);
  });

  it('stops following after a gesture', () => {
    const updateProps = renderMap();
    moveMap(true);
    updateProps({ camera: cameraAtMysuru });
    expect(mockMapHandle.animateCamera).not.toHaveBeenCalled();
  });

  it('follows again when recentreCount changes', () => {
    const updateProps = renderMap();
    moveMap(true);
    updateProps({ recentreCount: 1 });
    expect(mockMapHandle.animateCamera).toHaveBeenCalledTimes(1);
  });

  it('passes the padding to the native map', () => {
    renderMap({ padding: { top: 100, bottom: 400 } });
    expect(getNativeMap().props.mapPadding).toEqual({ top: 100, bottom: 400, left: 0, right: 0 });
  });

  it('reports the centre after a gesture', () => {
    const onMoveEnd = jest.fn();
    renderMap({ onMoveEnd });
    moveMap(true);
    expect(onMoveEnd).toHaveBeenCalledWith(MYSURU);
  });

  it('does not report its own animation as a move', () => {
    const onMoveEnd = jest.fn();
    renderMap({ onMoveEnd });
    moveMap(false);
    expect(onMoveEnd).not.toHaveBeenCalled();
  });
});

describe('markers', () => {
  const getPriceMarker = () => screen.getByLabelText(/^Request, ₹/);

  it('places a marker at its position', () => {
    renderMap({ markers: [priceMarker] });
    expect(getPriceMarker().props.coordinate).toEqual(MYSURU_LAT_LNG);
  });

  it('reports a press', () => {
    const onPress = jest.fn();
    renderMap({ markers: [{ ...priceMarker, onPress }] });
    fireEvent.press(getPriceMarker());
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('stops redrawing a marker once it is drawn', () => {
    renderMap({ markers: [priceMarker] });
    advanceTime(1000);
    expect(getPriceMarker().props.tracksViewChanges).toBe(false);
  });

  it('redraws a marker whose label changed', () => {
    const updateProps = renderMap({ markers: [priceMarker] });
    advanceTime(1000);
    updateProps({ markers: [{ ...priceMarker, label: '₹3,000' }] });
    expect(getPriceMarker().props.tracksViewChanges).toBe(true);
  });
});

describe('vehicle', () => {
  const getVehicleProps = () => screen.getByLabelText('Vehicle').props;

  it('glides to the next position', () => {
    const updateProps = renderMap({ vehicle: { position: BENGALURU, heading: 0 } });
    updateProps({ vehicle: { position: MYSURU, heading: 0 } });
    advanceTime(500);
    expect(getVehicleProps().coordinate.latitude).toBeCloseTo((BENGALURU.lat + MYSURU.lat) / 2, 1);
    advanceTime(600);
    expect(getVehicleProps().coordinate).toEqual(MYSURU_LAT_LNG);
  });

  it('moves at once under reduced motion', () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);
    const updateProps = renderMap({ vehicle: { position: BENGALURU, heading: 0 } });
    updateProps({ vehicle: { position: MYSURU, heading: 0 } });
    expect(getVehicleProps().coordinate).toEqual(MYSURU_LAT_LNG);
  });

  it('keeps its heading when a ping has none', () => {
    const updateProps = renderMap({ vehicle: { position: BENGALURU, heading: 135 } });
    updateProps({ vehicle: { position: BENGALURU, heading: null } });
    expect(getVehicleProps().rotation).toBe(135);
  });
});

it('draws the circle with its radius in metres', () => {
  renderMap({ circle: { centre: BENGALURU, radiusKm: 50 } });
  expect(screen.getByTestId('circle').props.radius).toBe(50_000);
});

it.each([
  ['light', lightTheme],
  ['dark', darkTheme],
] as const)('styles the map for the %s theme', (colorScheme, { colors }) => {
  jest.mocked(useColorScheme).mockReturnValue(colorScheme);
  renderMap();
  expect(getNativeMap().props.customMapStyle).toContainEqual({
    elementType: 'geometry',
    stylers: [{ color: colors.mapLand }],
  });
});

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { COLORS } from '@/design-system/tokens';

import { DARK_MAP_STYLE } from './darkStyle';
import { GoogleMap } from './GoogleMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));

const POSITION = { lat: 41.9, lng: 12.5 };
const COORDINATE = { latitude: 41.9, longitude: 12.5 };
const IMAGE_ID = 7;
const BASE_PROPS = {
  camera: { center: POSITION, zoom: 14 },
  pins: [{ id: 'pin', position: POSITION, image: IMAGE_ID, accessibilityLabel: 'Pantheon' }],
  lines: [{ id: 'leg', kind: 'route', positions: [POSITION, POSITION] }],
  userPosition: null,
};

function renderMap(props) {
  const nativeMap = {
    animateCamera: jest.fn(),
    getCamera: async () => ({ center: COORDINATE, zoom: 15.5 }),
  };
  render(<GoogleMap {...BASE_PROPS} {...props} />, { createNodeMock: () => nativeMap });
  return nativeMap;
}

test('the map uses the Google provider in the dark style', () => {
  renderMap();
  expect(screen.root.props).toMatchObject({ provider: 'google', customMapStyle: DARK_MAP_STYLE });
});

test('the map opens at the camera', () => {
  renderMap();
  expect(screen.root.props.initialCamera).toMatchObject({ center: COORDINATE, zoom: 14 });
});

test('a pin is a centred image marker that tracks no view', () => {
  renderMap();
  expect(screen.root.findByType('Marker').props).toMatchObject({
    coordinate: COORDINATE,
    [Platform.select({ ios: 'icon', android: 'image' })]: IMAGE_ID,
    anchor: { x: 0.5, y: 0.5 },
    tracksViewChanges: false,
  });
});

test('a route is a polyline in the walk colour', () => {
  renderMap();
  expect(screen.root.findByType('Polyline').props).toMatchObject({
    coordinates: [COORDINATE, COORDINATE],
    strokeColor: COLORS.walk,
  });
});

test('the location layer, which prompts for the permission, is off without a position', () => {
  renderMap();
  expect(screen.root.props.showsUserLocation).toBe(false);
});

test('a camera that is set before the map is ready is applied once it is', () => {
  const { animateCamera } = renderMap();
  screen.rerender(<GoogleMap {...BASE_PROPS} camera={{ center: POSITION, zoom: 17 }} />);
  fireEvent(screen.root, 'mapReady');
  expect(animateCamera.mock.calls.map(([camera]) => camera.zoom)).toEqual([17]);
});

test('new pins do not move the camera', () => {
  const { animateCamera } = renderMap();
  fireEvent(screen.root, 'mapReady');
  animateCamera.mockClear();
  screen.rerender(<GoogleMap {...BASE_PROPS} pins={[]} />);
  expect(animateCamera).not.toHaveBeenCalled();
});

test('the end of a movement reports the camera', async () => {
  const onCameraChange = jest.fn();
  renderMap({ onCameraChange });
  await act(() => screen.root.props.onRegionChangeComplete());
  expect(onCameraChange).toHaveBeenCalledWith({ center: POSITION, zoom: 15.5 });
});

test('a marker press reports the ID of its pin', () => {
  const onPinPress = jest.fn();
  renderMap({ onPinPress });
  fireEvent.press(screen.getByLabelText('Pantheon'));
  expect(onPinPress).toHaveBeenCalledWith('pin');
});

test.each([
  ['press', 1],
  ['marker-press', 0],
])('a map event with action %s counts as %i background presses', (action, expectedCount) => {
  const onBackgroundPress = jest.fn();
  renderMap({ onBackgroundPress });
  fireEvent.press(screen.root, { nativeEvent: { action } });
  expect(onBackgroundPress).toHaveBeenCalledTimes(expectedCount);
});

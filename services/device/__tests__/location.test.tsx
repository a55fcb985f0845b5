import { render, screen } from '@testing-library/react-native';
import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';

import { nativeLocation, type Position } from '../location';
import { selectPositionMap, type PositionMap } from '../positionMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
}));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const COORDINATE = { latitude: 40.4, longitude: -3.7 };

function renderMap(position: Position): void {
  const Map = selectPositionMap(true) as PositionMap;
  render(<Map {...position} />);
}

afterEach(() => jest.resetAllMocks());

test.each([
  [{ granted: false, canAskAgain: false }, false],
  [{ granted: true, android: { accuracy: 'coarse' } }, true],
])('the answer %j to an undetermined permission allows a position: %j', async (answer, isAllowed) => {
  jest.mocked(getForegroundPermissionsAsync).mockResolvedValue({ granted: false } as never);
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue(answer as never);

  await expect(nativeLocation.requestPermission()).resolves.toBe(isAllowed);
});

test('a user who allowed the approximate location is not asked again', async () => {
  jest
    .mocked(getForegroundPermissionsAsync)
    .mockResolvedValue({ granted: true, android: { accuracy: 'coarse' } } as never);

  await expect(nativeLocation.requestPermission()).resolves.toBe(true);
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a position holds only the coordinate and its accuracy', async () => {
  const coords = { ...COORDINATE, accuracy: 12, altitude: 650, speed: 3 };
  jest.mocked(getCurrentPositionAsync).mockResolvedValue({ coords } as never);

  await expect(nativeLocation.getPosition()).resolves.toEqual({ ...COORDINATE, accuracy: 12 });
});

test('only Android needs a Google key to show the map', () => {
  expect(selectPositionMap(false) === null).toBe(Platform.OS === 'android');
});

test('the map is centred on its marker', () => {
  renderMap({ ...COORDINATE, accuracy: 12 });

  expect(screen.UNSAFE_getByType(MapView).props.region).toMatchObject(COORDINATE);
  expect(screen.UNSAFE_getByType(Marker).props.coordinate).toEqual(COORDINATE);
});

test.each([
  [12, [12]],
  [null, []],
])('an accuracy of %j draws circles with the radii %j', (accuracy, expectedRadii) => {
  renderMap({ ...COORDINATE, accuracy });

  expect(screen.UNSAFE_queryAllByType(Circle).map((circle) => circle.props.radius)).toEqual(expectedRadii);
});

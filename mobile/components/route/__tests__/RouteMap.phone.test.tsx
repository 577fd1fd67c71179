import * as mapbox from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { pointAt } from '@thataway/contract';
import { Polyline } from 'react-native-svg';

import { eraseMapTiles } from '@/lib/route/mapTiles';

import { RouteMap } from '../RouteMap';

jest.mock('@rnmapbox/maps', () => ({
  ...Object.fromEntries(
    ['Camera', 'LineLayer', 'MapView', 'MarkerView', 'ShapeSource'].map((name) => [name, name]),
  ),
  StyleURL: { Light: 'light', Dark: 'dark' },
  setAccessToken: jest.fn(),
  setTelemetryEnabled: jest.fn(),
  clearData: jest.fn(),
}));

const start = { lat: 60.17, lon: 24.94 };
const walk = (count) => Array.from({ length: count }, (_, step) => pointAt(start, 45, step));
const destination = pointAt(start, 45, 500);
const all = (type) => screen.UNSAFE_queryAllByType(type);
const settle = () => act(async () => {});

beforeEach(() => jest.resetAllMocks());
afterEach(() => delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN);

describe('with no token', () => {
  beforeEach(() => delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN);

  test('sketches every point of a ten-hour route and both pins, and never calls Mapbox', async () => {
    render(<RouteMap route={walk(36_000)} destination={destination} />);
    await eraseMapTiles();

    expect(all(Polyline)[0].props.points.split(' ')).toHaveLength(36_000);
    expect(screen.getByTestId('start-pin')).toBeTruthy();
    expect(screen.getByTestId('destination-pin')).toBeTruthy();
    expect(screen.getByRole('img', { name: /to the destination/ })).toBeTruthy();
    expect(mapbox.setAccessToken).not.toHaveBeenCalled();
    expect(mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
    expect(mapbox.clearData).not.toHaveBeenCalled();
  });

  test('says nothing of a destination that was not reached', () => {
    render(<RouteMap route={walk(3)} destination={null} />);

    expect(JSON.stringify(screen.toJSON())).not.toMatch(/destination/i);
  });

  test('says so when no route was recorded', () => {
    render(<RouteMap route={[]} destination={null} />);

    expect(screen.getByText('No route was recorded')).toBeTruthy();
    expect(screen.queryByTestId('start-pin')).toBeNull();
  });
});

describe('with a token', () => {
  beforeEach(() => (process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test'));

  async function showMap(props) {
    render(<RouteMap route={walk(3)} destination={destination} {...props} />);
    await settle();
  }

  test('awaits the token, turns telemetry off, and only then mounts the map', async () => {
    let acceptToken;
    let mapsAtOptOut;
    mapbox.setAccessToken.mockReturnValue(new Promise((resolve) => (acceptToken = resolve)));
    mapbox.setTelemetryEnabled.mockImplementation(() => (mapsAtOptOut = all('MapView')));
    await showMap();
    expect(mapbox.setAccessToken).toHaveBeenCalledWith('pk.test');
    expect(mapbox.setTelemetryEnabled).not.toHaveBeenCalled();

    await act(async () => acceptToken());

    expect(mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
    expect(mapsAtOptOut).toEqual([]);
    expect(all('MapView')).toHaveLength(1);
  });

  test('loaded tiles replace the sketch, and one missing later does not take them away', async () => {
    await showMap();
    expect(screen.getByTestId('route-line')).toBeTruthy();

    fireEvent(all('MapView')[0], 'didFinishLoadingMap');
    fireEvent(all('MapView')[0], 'mapLoadingError');

    expect(screen.queryByTestId('route-line')).toBeNull();
    expect(all('ShapeSource')[0].props.shape.coordinates).toHaveLength(3);
    expect(all('MarkerView').map(({ props }) => props.coordinate)).toEqual(
      [start, destination].map(({ lat, lon }) => [expect.closeTo(lon, 8), lat]),
    );
  });

  test('failed tiles leave the sketch', async () => {
    await showMap();

    fireEvent(all('MapView')[0], 'mapLoadingError');

    expect(all('MapView')).toEqual([]);
    expect(screen.getByTestId('route-line')).toBeTruthy();
  });

  test('one point and no destination make one pin and no line', async () => {
    await showMap({ route: [start], destination: null });

    expect(all('MarkerView')).toHaveLength(1);
    expect(all('ShapeSource')).toEqual([]);
  });

  test('erasing clears the cached tiles', async () => {
    await eraseMapTiles();

    expect(mapbox.clearData).toHaveBeenCalled();
  });
});

import { boundsAround, boundsOf } from '@city/domain';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useNetworkState } from 'expo-network';
import { drawBlock } from '../../../../../dev/sample-city/zones.ts';
import { NativeMap } from './native-map.tsx';

const mockMap = { animateToRegion: jest.fn() };

jest.mock('react-native-maps', () => {
  const { createElement } = jest.requireActual('react');
  const native =
    (name: string) =>
    ({ ref, ...props }) => {
      if (ref) ref.current = mockMap;
      return createElement(name, { testID: name, ...props });
    };
  return {
    __esModule: true,
    default: native('MapView'),
    Marker: native('Marker'),
    Polygon: native('Polygon'),
    Polyline: native('Polyline'),
  };
});

const area = (id: string, longitude: number) => {
  const outline = drawBlock(longitude, 25.2, 500, 500, 0);
  return { id, outline, bounds: boundsOf(outline), color: '#777777' };
};
const props = {
  camera: boundsAround({ latitude: 25.2, longitude: 55.3 }, 0.02),
  areas: [area('NEAR', 55.3), area('FAR', 55.5)],
  insets: { top: 0, bottom: 0 },
  colors: {},
  onPressArea: jest.fn(),
};

test('a tap opens the topmost zone under it, and none through a hole', async () => {
  const square = (metres: number, longitude = 55.3) =>
    drawBlock(longitude, 25.2, metres, metres, 0).coordinates[0][0];
  const outline = { type: 'MultiPolygon', coordinates: [[square(4000), square(200, 55.31)]] };
  const district = { ...area('DISTRICT', 55.3), outline, bounds: boundsOf(outline) };
  await render(<NativeMap {...props} areas={[district, ...props.areas]} />);
  for (const longitude of [55.3, 55.29, 55.31])
    screen
      .getByTestId('MapView')
      .props.onPress({ nativeEvent: { coordinate: { latitude: 25.2, longitude } } });
  expect(props.onPressArea.mock.calls).toEqual([['NEAR'], ['DISTRICT'], [undefined]]);
});

test('the camera is sent on when a detail opens, and left alone when it closes', async () => {
  await render(<NativeMap {...props} />);
  mockMap.animateToRegion.mockClear();
  await screen.rerender(<NativeMap {...props} insets={{ top: 0, bottom: 300 }} />);
  expect(mockMap.animateToRegion).toHaveBeenCalledTimes(1);
  await screen.rerender(<NativeMap {...props} />);
  expect(mockMap.animateToRegion).toHaveBeenCalledTimes(1);
});

test('only the areas in view are drawn', async () => {
  await render(<NativeMap {...props} />);
  await fireEvent(screen.getByTestId('MapView'), 'regionChangeComplete', {
    latitude: 25.2,
    longitude: 55.5,
    latitudeDelta: 0.04,
    longitudeDelta: 0.04,
  });
  expect(screen.getByTestId('Marker')).toHaveTextContent('FAR');
});

test('with no internet, the bundled outline stands in for the tiles', async () => {
  jest.mocked(useNetworkState).mockReturnValue({ isInternetReachable: false });
  await render(<NativeMap {...props} />);
  expect(screen.getAllByTestId('Polyline').length).toBeGreaterThan(10);
});

test('a tap gives its coordinate, unless it is the map’s echo of a tap on a pin', async () => {
  const point = { latitude: 25.2, longitude: 55.3 };
  const handlers = { onPressPin: jest.fn(), onPressPoint: jest.fn() };
  const pins = [{ id: 'kiosk', label: 'Kiosk', point }];
  await render(<NativeMap {...props} {...handlers} areas={[]} pins={pins} />);
  const tapMap = () =>
    screen.getByTestId('MapView').props.onPress({ nativeEvent: { coordinate: point } });
  tapMap();
  screen.getByTestId('Marker').props.onPress();
  tapMap();
  expect(handlers.onPressPoint.mock.calls).toEqual([[point]]);
  expect(handlers.onPressPin.mock.calls).toEqual([['kiosk']]);
});

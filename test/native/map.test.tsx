import { addDays, localDate } from '@godwit/core/calendar';
import { NATIVE_BUDGET } from '@godwit/core/map';
import Constants from 'expo-constants';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { PixelRatio, Platform } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import MapView from 'react-native-maps';
import { Circle } from 'react-native-svg';

import { flight } from '../support/flights.ts';
import { madeUpLog } from '../support/made-up-log.ts';
import { layOutMaps, press, renderApp, settle } from '../support/native/render-app.tsx';

const flights = [flight('2025-10-12 LHR JFK'), flight('2025-10-18 JFK LHR'), flight('2024-05-01 LHR LIS')];
// A request that is still on its way is no sign of being offline.
const ONLINE = { answer: () => new Promise(() => undefined) };

async function openMap({ keyed, log = flights, network }) {
  Constants.expoConfig.extra = { googleMaps: { ios: keyed, android: keyed } };
  await renderApp('/', { flights: log }, network);
  await layOutMaps();
}

test('Google’s map gets one geodesic arc for each route, and a tap near one lists its flights', async () => {
  await openMap({ keyed: true, network: ONLINE });
  expect(screen.getAllByTestId('arc').map(({ props }) => [props.geodesic, props.coordinates.length])).toEqual([
    [true, 2],
    [true, 2],
  ]);
  fireEvent(screen.getByTestId('google-map'), 'press', {
    nativeEvent: { coordinate: { latitude: 52, longitude: -30 } },
  });
  expect(await screen.findByText('2 flights · 5,540 km each way')).toBeOnTheScreen();

  await press('Close');
  await press('2024, 1 flight', 'radio');
  expect(screen.getAllByTestId('arc')).toHaveLength(1);
  fireEvent.press(screen.getByLabelText('LIS'));
  expect(await screen.findByText('First visit 1 May 2024')).toBeOnTheScreen();
});

test('a booked route’s dashes are in each phone’s own unit, and stay few however far in the map is', async () => {
  await openMap({ keyed: true, network: ONLINE, log: [flight(`${addDays(localDate(), 30)} LHR JFK`)] });
  const period = () => screen.getByTestId('arc').props.lineDashPattern.reduce((dash, gap) => dash + gap);
  const whole = period();
  const { instance: map } = screen.UNSAFE_getByType(MapView);
  await act(async () => map.animateCamera({ ...map.camera, zoom: 16 }));
  const dashes = [whole, period()].map((metres) => Math.round(5_540_000 / metres));
  if (Platform.OS === 'ios') expect([dashes[0] > 10 && dashes[0] < 100, dashes[1]]).toEqual([true, 400]);
  else expect([whole, period()]).toEqual([9 * PixelRatio.get(), 9 * PixelRatio.get()]);
});

test('a long log makes a bounded number of native objects', async () => {
  await openMap({ keyed: true, network: ONLINE, log: madeUpLog(2000) });
  expect(screen.getAllByTestId('arc')).toHaveLength(NATIVE_BUDGET.routes);
  expect(screen.getAllByTestId('marker')).toHaveLength(NATIVE_BUDGET.airports);
});

test.each([
  ['no key', { keyed: false, network: ONLINE }],
  ['no network', { keyed: true }],
])('with %s the map is drawn on the bundled outlines, and still takes taps', async (_lack, phone) => {
  await openMap(phone);
  expect(screen.queryByTestId('google-map')).toBeNull();
  const { cx: x, cy: y } = screen.UNSAFE_getAllByType(Circle).at(-1).props;
  act(() => getByGestureTestId('map-tap').handlers.onStart({ x, y }));
  expect(await screen.findByText('LHR · Heathrow')).toBeOnTheScreen();
});

test('a screen reader steps through the replay', async () => {
  await openMap({ keyed: false });
  await press('Replay your flights');
  await press('Pause the replay');
  fireEvent(screen.getByLabelText('Replay position'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await settle();
  expect(screen.getByLabelText('1 flight')).toBeOnTheScreen();
});

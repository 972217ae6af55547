import { act, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { flight } from '../support/flights.ts';
import { layOutMaps, press, renderApp } from '../support/native/render-app.tsx';

test('the back button closes the chosen airport’s panel, and stays on the map', async () => {
  const listening = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp('/', { flights: [flight('2025-10-12 LHR JFK')] });
  await layOutMaps();
  await press('Find an airport');
  await press(/Heathrow/, 'option');
  expect(await screen.findByText('LHR · Heathrow')).toBeOnTheScreen();

  const [, onBack] = listening.mock.lastCall;
  act(() => expect(onBack()).toBe(true));
  expect(screen.queryByText('LHR · Heathrow')).toBeNull();
  expect(screen.getByLabelText('1 flight')).toBeOnTheScreen();
});

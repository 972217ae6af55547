import { inOrder } from '@godwit/core/records';
import { fireEvent, screen } from 'expo-router/testing-library';

import { ownerCheck } from '@/device/owner-check';

import { flight } from '../support/flights.ts';
import { layOutMaps, press, renderApp, settle } from '../support/native/render-app.tsx';
import { attraction, stop, trip } from '../support/trips.ts';

test('a journey becomes a trip offline, and deleting the trip keeps its flights', async () => {
  const flights = [flight('2026-11-09 LHR HND'), flight('2026-11-23 HND LHR')];
  const { stored } = await renderApp('/trips', { flights });
  await press('Make trip: Tokyo, Nov 2026');
  const banner = screen.getByTestId('map-area', { includeHiddenElements: true });
  fireEvent(banner, 'layout', { nativeEvent: { layout: { width: 350, height: 96 } } });
  expect(banner.findAllByProps({ content: 'HND' })).not.toHaveLength(0);
  await press(/Tokyo, Nov 2026/);
  await press('Flights', 'tab');
  expect(screen.getByRole('button', { name: /^HND to LHR/ })).toBeOnTheScreen();

  await press('Trip actions');
  await press(/Delete trip/);
  await press('Delete trip');
  expect(screen.getByText('No trips yet')).toBeOnTheScreen();
  expect(await stored('flights')).toMatchObject([{ tripId: null }, { tripId: null }]);
});

test('a drag reorders stops, and a screen reader’s action reorders attractions', async () => {
  const japan = trip();
  const stops = [stop(japan, 'Tokyo'), stop(japan, 'Kyoto')];
  const attractions = ['Temple', 'Tower'].map((name) => attraction(stops[0], name));
  const { stored } = await renderApp(`/trips/${japan.id}`, { trips: [japan], stops, attractions });
  await layOutMaps();
  expect(screen.getByLabelText('Map of 2 stops and 0 attractions')).toBeOnTheScreen();

  fireEvent(screen.getAllByTestId('sortable')[0], 'dragEnd', { key: stops[1].id, fromIndex: 1, toIndex: 0 });
  const handle = screen.getByRole('button', { name: 'Reorder Tower' });
  const { name: actionName } = handle.props.accessibilityActions.find(({ label }) => label === 'Move up');
  fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName } });
  await settle();
  expect(inOrder(await stored('stops'))).toMatchObject([{ city: 'Kyoto' }, { city: 'Tokyo' }]);
  expect(inOrder(await stored('attractions'))).toMatchObject([{ name: 'Tower' }, { name: 'Temple' }]);
});

test('a typed stop needs a pin, whose map opens where the trip flies to', async () => {
  const japan = trip();
  const flights = [flight('2026-11-09 LHR HND', { tripId: japan.id })];
  const { stored } = await renderApp(`/trips/${japan.id}`, { trips: [japan], flights });
  await press('Add stop');
  fireEvent.changeText(screen.getByLabelText('City or place'), 'Aunt Mei’s');
  await press('Save stop');
  expect(screen.getByText('Choose a place from the list, or drop a pin.')).toBeOnTheScreen();
  await press('Drop a pin');
  await layOutMaps();
  await press('Drop pin');
  await press('Save stop');
  expect(await stored('stops')).toMatchObject([
    { city: 'Aunt Mei’s', lat: expect.closeTo(35.55, 1), arrive: '2026-11-09' },
  ]);
});

test('deleting a trip is no way round the document lock', async () => {
  jest.spyOn(ownerCheck, 'isAvailable').mockResolvedValue(true);
  jest.spyOn(ownerCheck, 'verify').mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  const japan = trip();
  const documents = [{ tripId: japan.id, type: 'visa', title: 'Visa' }];
  const { stored } = await renderApp(`/trips/${japan.id}/documents`, {
    users: [{ docLock: true }],
    trips: [japan],
    documents,
  });
  for (const left of [1, 0]) {
    await press('Trip actions');
    await press(/Delete trip/);
    await press(/Keep documents/, 'switch');
    await press('Delete trip');
    expect([(await stored('trips')).length, (await stored('documents')).length]).toEqual([left, left]);
  }
});

import { fireEvent, screen } from 'expo-router/testing-library';

import { flight } from '../support/flights.ts';
import { layOutMaps, press, renderApp } from '../support/native/render-app.tsx';

async function pickAirport(label, typed, code) {
  fireEvent.changeText(screen.getByLabelText(label), typed);
  await press(new RegExp(code), 'option');
}

test('a first flight is logged offline, shown as a ticket and kept in SQLite', async () => {
  const { stored } = await renderApp('/');
  expect(await screen.findByText('No flights yet')).toBeOnTheScreen();
  expect(screen.getByText('Offline — changes will sync')).toBeOnTheScreen();

  await press('Add flight');
  await pickAirport('From', 'heathrow', 'LHR');
  await pickAirport('To', 'new york', 'JFK');
  fireEvent.changeText(screen.getByLabelText('Flight number'), 'ba 117');
  await press('Save flight');

  expect(await screen.findByText('British Airways · BA117')).toBeOnTheScreen();
  expect(screen.getByText('5,540 km')).toBeOnTheScreen();
  await layOutMaps();
  expect(screen.getByLabelText('The route from London to New York')).toBeOnTheScreen();
  expect(await stored('flights')).toMatchObject([{ fromAirportId: 2434, toAirportId: 3622, flightNumber: 'BA117' }]);
});

test('a long press on the timeline deletes a flight, and Undo brings it back', async () => {
  const { stored } = await renderApp('/timeline', {
    flights: [flight('2026-10-12 LHR JFK'), flight('2026-10-18 JFK LHR')],
  });
  expect(await screen.findByText('2 flights · 11,079 km')).toBeOnTheScreen();

  fireEvent(screen.getByRole('button', { name: /^LHR to JFK/ }), 'longPress');
  await press(/Delete flight/);
  await press('Delete flight');
  expect(await stored('flights')).toHaveLength(1);
  await press('Undo');
  expect(await stored('flights')).toHaveLength(2);
});

import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';

import { fireEvent, screen } from 'expo-router/testing-library';

import { flight } from '../support/flights.ts';
import { renderApp, settle } from '../support/native/render-app.tsx';
import { attraction, photo, stop, trip } from '../support/trips.ts';

const japan = trip();
const kyoto = stop(japan, 'Kyoto', japan.startDate, japan.endDate);
const outward = flight('2025-10-12 LHR JFK 08:25 11:20', { tripId: japan.id, cabin: 'business' });
const checklist = { id: randomUUID(), tripId: japan.id, name: 'Packing' };
const RECORDS = {
  trips: [japan],
  stops: [kyoto],
  attractions: [attraction(kyoto, 'Nijō Castle')],
  flights: [outward, flight('2024-05-01 LHR LIS'), flight('2024-05-08 LIS LHR')],
  photos: [photo(japan, 'Kyoto', { caption: 'Gates' })],
  documents: [{ id: randomUUID(), tripId: japan.id, type: 'frequentFlyer', title: 'Flying Club', reference: '5520' }],
  checklists: [checklist],
  items: [{ checklistId: checklist.id, order: 1, text: 'Passport' }],
  templates: [{ id: randomUUID(), name: 'Ski trip', items: [{ text: 'Goggles' }] }],
};

const idOf = (route) => RECORDS[route.split('/')[1]][0].id;

/** Each route, with something that it shows. `[id]` is the first record of the route's own kind. */
const ROUTES = [
  ['/', /3 flights/],
  ['/timeline', /October/],
  ['/trips', /Autumn in Japan/],
  ['/stats', /Top routes/],
  ['/more', /Document lock/],
  ['/about', /PDF.js/],
  ['/account', /ada@example.com/],
  ['/unsynced', /sync/],
  ['/export', /Share 3 flights/],
  ['/import', /Choose file/],
  ['/flights/[id]', /5,540/],
  ['/flights/edit?id=[id]', /Edit flight/],
  [`/routes/${[outward.fromAirportId, outward.toAirportId].sort((a, b) => a - b).join('-')}`, /5,540/],
  ['/stats/card', /Share picture/],
  ['/stats/flights?facet=cabin&group=business', /1 flight/],
  ['/stats/ranking?facet=airport', /LHR/],
  ['/trips/[id]', /Nijō Castle/],
  ['/trips/[id]/flights', /JFK/],
  ['/trips/[id]/photos', /Add photos/],
  ['/trips/[id]/documents', /Flying Club/],
  ['/trips/[id]/checklists', /Packing/],
  ['/trips/edit?id=[id]', /Edit trip/],
  ['/trips/map?id=[id]', /Autumn in Japan/],
  ['/trips/suggested', /Lisbon/],
  ['/stops/edit?id=[id]', /Edit stop/],
  ['/attractions/edit?id=[id]', /Edit /],
  ['/photos/[id]', /Gates/],
  [`/photos/add?tripId=${japan.id}`, /Choose photos/],
  ['/documents', /Flying Club/],
  ['/documents/[id]', /5520/],
  ['/documents/edit?id=[id]', /Edit document/],
  ['/documents/file?id=[id]', /Flying Club/],
  ['/checklists', /Ski trip/],
  ['/checklists/[id]', /Passport/],
  ['/templates/[id]', /Goggles/],
  ['/sign-in', /Send code/],
  ['/nowhere', /isn’t here/],
];

/** What a phone throws on and a browser takes: words outside a Text, and the browser's own elements. */
function faultsIn({ type, children }) {
  const bare = type === 'Text' ? [] : (children ?? []).filter((child) => typeof child === 'string');
  const within = (children ?? []).filter((child) => typeof child !== 'string').flatMap(faultsIn);
  return [...bare, ...(/^[a-z]/.test(type) ? [`<${type}>`] : []), ...within];
}

test('the table names every route', () => {
  const listed = ROUTES.map(([route]) => route.replace(/\?.*/, '').replace(/\d+-\d+/, '[id]'));
  const routes = readdirSync('mobile/src/app', { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '').replace('+not-found', 'nowhere') || '/');
  expect(listed.sort()).toEqual(routes.sort());
});

test.each(ROUTES.map(([route, shows]) => [route.replace(japan.id, 'trip'), route, shows]))(
  '%s opens on a phone, with no warning',
  async (_name, route, shows) => {
    const complaints = ['error', 'warn'].map((level) => jest.spyOn(console, level).mockClear());
    await renderApp(
      route.replace('[id]', () => idOf(route)),
      RECORDS,
      { signedIn: route !== '/sign-in' },
    );
    for (const area of screen.queryAllByTestId('map-area', { includeHiddenElements: true }))
      fireEvent(area, 'layout', { nativeEvent: { layout: { width: 390, height: 300 } } });
    await settle();

    expect([...screen.queryAllByText(shows), ...screen.queryAllByLabelText(shows)]).not.toHaveLength(0);
    expect([screen.toJSON()].flat().flatMap(faultsIn)).toEqual([]);
    expect(complaints.flatMap(({ mock }) => mock.calls)).toEqual([]);
  },
);

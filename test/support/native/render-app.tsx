import { randomUUID } from 'node:crypto';

import axios, { AxiosError } from 'axios';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { ServicesContext } from '@/api/services';
import { useSession } from '@/api/session';
import { openData } from '@/data/open-data';

const SERVER_URL = 'http://localhost';

/** Lets saves, navigation and what follows from them finish. */
export async function settle() {
  for (let turn = 0; turn < 5; turn += 1) await act(() => jest.advanceTimersByTimeAsync(20));
}

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

/** Gives every map its size, which a phone's layout would. */
export async function layOutMaps() {
  for (const area of await screen.findAllByTestId('map-area'))
    fireEvent(area, 'layout', { nativeEvent: { layout: { width: 390, height: 760 } } });
  await settle();
}

/**
 * Opens the real app on a phone that is signed in and holds `records`, such as `{ flights: [...] }`.
 * `answer(config)` gives the server's reply to a request. Without one the server is out of reach.
 */
export async function renderApp(initialUrl, records = {}, { answer, signedIn = true, services } = {}) {
  axios.defaults.adapter = async (config) => {
    const data = await answer?.(config);
    if (data === undefined) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return { data, status: 200, headers: {}, config };
  };

  const stamp = new Date(0).toISOString();
  const user = {
    id: randomUUID(),
    email: 'ada@example.com',
    displayName: null,
    units: 'km',
    docLock: false,
    updatedAt: stamp,
    syncedAt: stamp,
  };
  const data = await openData(SERVER_URL, user);
  await data.engine.save(
    Object.entries(records).flatMap(([entity, list]) =>
      list.map((record) => ({ entity, record: { id: entity === 'users' ? user.id : randomUUID(), ...record } })),
    ),
  );
  await data.close();
  useSession.setState({ user: signedIn ? user : null, owesLogout: false });

  const value = { serverUrl: SERVER_URL, signInProviders: [], ...services };
  const app = renderRouter('mobile/src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={value}>{children}</ServicesContext>,
  });
  await settle();

  /** What the phone would show after a restart. */
  async function stored(entity) {
    const reopened = await openData(SERVER_URL, user);
    await reopened.close();
    return reopened.engine.list(entity);
  }
  return { app, user, stored };
}

import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from 'expo-router/testing-library';
import { Share } from 'react-native';

import { useSession } from '@/api/session';

import { press, renderApp, settle } from '../support/native/render-app.tsx';

const LINK = { token: 'x'.repeat(32), url: `https://godwit.example/s/${'x'.repeat(32)}` };

function answer({ method, url, data }) {
  const now = new Date().toISOString();
  if (url === '/auth/refresh') return { accessToken: 'token', user: useSession.getState().user };
  if (url.endsWith('/share')) return LINK;
  if (method === 'get') return { changes: [], cursor: now, hasMore: false, serverTime: now, epoch: 'first' };
  return { results: JSON.parse(data).changes.map(({ record }) => ({ record: { ...record, syncedAt: now } })) };
}

test('items are added, ticked and moved by a screen reader, and Share hands the link to the phone’s sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const id = randomUUID();
  const { stored } = await renderApp(`/checklists/${id}`, { checklists: [{ id, name: 'Packing' }] }, { answer });
  fireEvent.changeText(await screen.findByLabelText('Add an item'), 'Passport\nHat');
  await settle();
  await press('Hat', 'checkbox');
  fireEvent(screen.getByLabelText('Reorder Hat'), 'accessibilityAction', {
    nativeEvent: { actionName: screen.getByLabelText('Reorder Hat').props.accessibilityActions[0].name },
  });
  await settle();
  expect([...(await stored('items'))].sort((a, b) => a.order - b.order)).toMatchObject([
    { text: 'Hat', checked: true },
    { text: 'Passport' },
  ]);

  await press('Share');
  expect(share).toHaveBeenCalledWith({ message: LINK.url });
});

test('a starter becomes a template of one’s own', async () => {
  const { stored } = await renderApp('/checklists');
  await press(/Work trip/);
  expect(await screen.findByText('Laptop and charger')).toBeOnTheScreen();
  expect(await stored('templates')).toMatchObject([{ name: 'Work trip' }]);
});

import { getDocumentAsync } from 'expo-document-picker';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import svgModule from 'react-native-svg/lib/commonjs/fabric/NativeSvgViewModule';

import { saveZip } from '@/device/save-zip';
import { share } from '@/device/share';

import { flight } from '../support/flights.ts';
import { File, files } from '../support/native/file-system.ts';
import { press, renderApp } from '../support/native/render-app.tsx';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-svg/lib/commonjs/fabric/NativeSvgViewModule', () => ({
  __esModule: true,
  default: { toDataURL: jest.fn((_view, _size, done) => done('UE5H')) },
}));

const flights = [flight('2025-10-12 LHR JFK', { cabin: 'business' }), flight('2025-10-18 JFK LHR')];
const lastShared = () => ({ text: files.get(shareAsync.mock.lastCall[0]).toString(), ...shareAsync.mock.lastCall[1] });

test('a picked file is previewed, saved to SQLite offline, and undone later', async () => {
  files.set('file:///cache/log', Buffer.from('Date;From;To\n18.10.2025;JFK;LHR\n2.11.2025;LHR;Tromsø\n'));
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'log.csv', uri: 'file:///cache/log' }] });
  const { stored } = await renderApp('/import', { flights });
  await press('Choose file');
  expect(await screen.findByLabelText('1 already logged')).toBeOnTheScreen();
  await press('Import 1 flight');
  expect(await stored('flights')).toHaveLength(3);

  act(() => router.push('/import'));
  await press(/Undo import/);
  await press('Remove flights');
  expect(await stored('flights')).toHaveLength(2);
});

test('the summary goes to the share sheet as text, and the CSV as a file', async () => {
  const sheet = jest.spyOn(Share, 'share').mockResolvedValue({});
  await renderApp('/export', { flights });
  await press('Share 2 flights as text');
  expect(sheet).toHaveBeenCalledWith({ message: expect.stringContaining('2 flights · 11,079 km') });
  await press(/Spreadsheet/);
  expect(lastShared()).toMatchObject({ mimeType: 'text/csv', text: expect.stringContaining('2025-10-12,LHR,JFK') });
});

test('the zip is fetched straight to a file for the share sheet, and is gone at the next launch', async () => {
  const zip = {
    url: 'https://godwit.example/account/archive',
    headers: { authorization: 'Bearer a' },
    name: 'all.zip',
  };
  await saveZip(zip);
  expect(File.downloadFileAsync.mock.lastCall[2].headers).toEqual(zip.headers);
  expect(lastShared()).toEqual({ mimeType: 'application/zip', text: `The answer from ${zip.url}` });
  share.clearCopies();
  expect(files.has(shareAsync.mock.lastCall[0])).toBe(false);
});

test('Stats opens the flights behind a figure, and shares its card as a picture', async () => {
  await renderApp('/stats', { flights });
  await press('2025', 'radio');
  await press('Business, 1 flight, 100%');
  expect(await screen.findByText('2025 · 1 flight · 5,540 km')).toBeOnTheScreen();
  await press('Back');

  await press('Share a picture');
  expect(screen.getByLabelText(/^My 2025 in the air/)).toBeOnTheScreen();
  await press('Share picture');
  expect(lastShared()).toMatchObject({ mimeType: 'image/png', text: 'PNG' });
  expect(svgModule.toDataURL.mock.lastCall[1]).toEqual(Platform.select({ android: { width: 1080, height: 1350 } }));
});

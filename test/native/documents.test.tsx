import { randomUUID } from 'node:crypto';

import { getDocumentAsync } from 'expo-document-picker';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { deleteItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { AppState, Linking, PixelRatio, Platform } from 'react-native';

import { useSession } from '@/api/session';
import { openRecordStore } from '@/device/record-store';

import { files } from '../support/native/file-system.ts';
import { layOutMaps, press, renderApp, settle } from '../support/native/render-app.tsx';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: async () => ({ granted: false }) }));

const VISA = { id: randomUUID(), type: 'visa', title: 'Kenya eTA', reference: 'KE-5520-1187' };
const LOCKED = { users: [{ docLock: true }], documents: [VISA] };
const PDF = '%PDF-1.7 A RUN OF PLAIN BYTES';

const plainCopies = () => [...files].filter(([, bytes]) => bytes.includes('PLAIN BYTES')).map(([uri]) => uri);

const nativePdf = () => screen.UNSAFE_getAllByType('RNPDFPdfView').at(-1);
const pdfSays = (message) => act(() => nativePdf().props.onChange({ nativeEvent: { message } }));

beforeEach(() => {
  jest.clearAllMocks();
  files.clear();
});

async function addInsurance(name, contents) {
  const uri = `file:///cache/DocumentPicker/${randomUUID()}`;
  files.set(uri, Buffer.from(contents, 'latin1'));
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name, uri }] });
  await press('Add document');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Annual cover');
  fireEvent.changeText(screen.getByLabelText('Policy number'), 'TRV-2048');
  await press('Choose a file');
  await press('Save document');
}

/** A phone runs no timers in the background, so only the clock moves. */
async function leaveFor(seconds, state = 'background') {
  const become = (next) => act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(next)));
  become(state);
  jest.setSystemTime(Date.now() + seconds * 1000);
  become('active');
  await settle();
}

test('acceptance 9: with the lock on, opening a document asks for biometrics, and a refusal shows nothing', async () => {
  await renderApp('/documents', { ...LOCKED, documents: [{ ...VISA, validTo: '2020-04-30' }] });
  expect(await screen.findByText('Expired')).toBeOnTheScreen();
  authenticateAsync.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  await press(/Kenya eTA/);
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(VISA.reference)).toBeNull();

  await press('Unlock documents');
  expect(screen.getByText(VISA.reference)).toBeOnTheScreen();
  expect(Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync).toHaveBeenCalled();
});

test('it locks again after a minute in the background, and never for Face ID’s own prompt', async () => {
  await renderApp(`/documents/${VISA.id}`, LOCKED);
  await leaveFor(59);
  await leaveFor(600, 'inactive');
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
  expect(screen.getByText(VISA.reference)).toBeOnTheScreen();
  authenticateAsync.mockResolvedValueOnce({ success: false });
  await leaveFor(60);
  expect(screen.queryByText(VISA.reference)).toBeNull();
});

test('a phone with no screen lock is sent to Settings, and turning the lock off asks first', async () => {
  const { stored } = await renderApp('/more');
  const toggle = async () => {
    await press(/Document lock/, 'switch');
    return (await stored('users'))[0].docLock;
  };
  getEnrolledLevelAsync.mockResolvedValueOnce(0);
  expect(await toggle()).toBe(false);
  await press('Open Settings');
  expect(Platform.OS === 'ios' ? Linking.openSettings : Linking.sendIntent).toHaveBeenCalled();

  expect(await toggle()).toBe(true);
  authenticateAsync.mockResolvedValueOnce({ success: false });
  expect([await toggle(), await toggle()]).toEqual([true, false]);
});

test('a document is sealed on the phone, with a plain copy only while it is on screen', async () => {
  const { user } = await renderApp('/documents');
  await addInsurance('policy.pdf', PDF);
  const onDisk = JSON.stringify(await (await openRecordStore(user.id)).load());
  expect(['Annual cover', 'TRV-2048', 'policy.pdf'].filter((text) => onDisk.includes(text))).toEqual(['Annual cover']);
  expect(plainCopies()).toEqual([]);

  await press(/Annual cover/);
  expect(plainCopies()).toEqual([`file://${nativePdf().props.path}`]);
  await press('Back');
  expect(plainCopies()).toEqual([]);
});

test('its file goes up after its record, as a part that the phone’s networking can send', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  const sent = [];
  const now = new Date().toISOString();
  function answer({ method, url, data }) {
    if (url === '/auth/refresh') return { accessToken: 'access', user: useSession.getState().user };
    if (method === 'get') return { changes: [], cursor: now, hasMore: false, serverTime: now, epoch: 'first' };
    if (url === '/sync')
      return { results: JSON.parse(data).changes.map(({ record }) => ({ record: { ...record, syncedAt: now } })) };
    const { file, ...fields } = Object.fromEntries(append.mock.calls);
    sent.push({ ...fields, type: file.type, contents: String(files.get(file.uri)) });
    return new Promise(() => undefined);
  }
  await renderApp('/documents', {}, { answer });
  await addInsurance('policy.pdf', PDF);
  expect(await screen.findByText('PDF · Uploading 0%')).toBeOnTheScreen();
  expect(sent).toMatchObject([{ entity: 'documents', kind: 'file', type: 'application/pdf', contents: PDF }]);
});

test('a PDF that needs a password asks for it, and then counts its pages', async () => {
  const REFUSED = 'error|Password required or incorrect password.';
  await renderApp('/documents');
  await addInsurance('policy.pdf', PDF);
  await press(/Annual cover/);
  pdfSays(REFUSED);
  await press('Enter password');
  for (const password of ['wrong', 'ADA1815']) {
    pdfSays(REFUSED);
    expect(screen.queryAllByText('That didn’t open it. Try again.')).toHaveLength(password === 'wrong' ? 0 : 1);
    fireEvent.changeText(screen.getByLabelText('The PDF’s password'), password);
    await press('Open PDF');
    expect(nativePdf().props.password).toBe(password);
  }
  pdfSays('loadComplete|3|595|842|[]');
  pdfSays('pageChanged|2|3');
  expect(screen.getByText('Page 2 of 3')).toBeOnTheScreen();
});

test('a damaged PDF says so, and is shared whatever is in its name', async () => {
  await renderApp('/documents');
  await addInsurance('Policy [copy] 100%.pdf', PDF);
  await press(/Annual cover/);
  pdfSays('error|Load pdf failed.');
  expect(screen.getByText(/seems to be damaged/)).toBeOnTheScreen();
  await press('Share file');
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([decodeURI(uri), mimeType, String(files.get(uri))]).toEqual([
    'file:///cache/outgoing/Policy -copy- 100-.pdf',
    'application/pdf',
    PDF,
  ]);
});

test('a picture opens full screen without being cached, and is decoded at a size that a phone can draw', async () => {
  await renderApp('/documents');
  await addInsurance('card.jpg', '\xff\xd8\xff a picture');
  await press(/Annual cover/);
  await press('Open full screen');
  await layOutMaps();
  const { cachePolicy, allowDownscaling = true } = screen.getByLabelText('The document’s picture').props;
  expect([cachePolicy, allowDownscaling]).toEqual(['none', true]);
  const { height, transform } = screen.getByTestId('zoomed').props.style;
  expect(height * PixelRatio.get()).toBeCloseTo(4096);
  expect(height * transform[0].scale).toBeCloseTo(760);
});

test('a refused camera says so, with a way to Settings', async () => {
  await renderApp('/documents/edit');
  await press('Take a photo');
  expect(screen.getByText(/isn’t allowed to use your camera/)).toBeOnTheScreen();
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a restored phone, which has lost its key, keeps what it can of an unsent document', async () => {
  const { user, stored } = await renderApp('/account', { documents: [VISA] });
  expect(await screen.findByText('1 change waiting')).toBeOnTheScreen();
  await deleteItemAsync(`godwit.key.${user.id}`);
  expect(await stored('documents')).toMatchObject([{ title: 'Kenya eTA', reference: null }]);
});

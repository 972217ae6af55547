import { clamp } from '@godwit/core/map';
import {
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pictures } from '@/device/pictures';

import { files } from '../support/native/file-system.ts';
import { layOutMaps, press, renderApp, settle } from '../support/native/render-app.tsx';
import { CITIES, photo, stop, trip } from '../support/trips.ts';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

// Offline, as most of these tests are, the app draws its own map even with a key.
jest.mock('@/device/google-maps', () => ({ ...jest.requireActual('@/device/google-maps'), hasGoogleMaps: () => true }));

const japan = trip();

test('library photos take their place from the picker’s EXIF, and a stripped one waits for a stop', async () => {
  const sign = Platform.OS === 'android' ? -1 : 1;
  const tagged = {
    GPSLatitude: sign * 34.6037,
    GPSLatitudeRef: 'S',
    GPSLongitude: sign * 58.3816,
    GPSLongitudeRef: 'W',
  };
  const assets = [
    { uri: 'first', exif: { ...tagged, DateTimeOriginal: '2026:11:14 07:12:00' } },
    { uri: 'second', exif: { GPSLatitude: 0, GPSLongitude: 0 } },
  ];
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  launchImageLibraryAsync.mockResolvedValue({ assets });
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  jest.spyOn(pictures, 'toJpeg').mockImplementation(async (uri, side) => ({ bytes: Buffer.from(`${uri} ${side}`) }));

  const { stored } = await renderApp(`/trips/${japan.id}/photos`, { trips: [japan], stops: [stop(japan, 'Kyoto')] });
  await press('Add photos');
  await press('Choose photos');
  expect(screen.getByRole('button', { name: 'Save 2 photos' })).toBeDisabled();
  await press('Kyoto');
  await press('Save 2 photos');

  expect(await screen.findByText('2 photos added')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: '2 uploads waiting for a connection' })).toBeOnTheScreen();
  expect(await stored('photos')).toMatchObject([
    { ...CITIES['Buenos Aires'], takenAt: '2026-11-14T07:12:00' },
    CITIES.Kyoto,
  ]);
  expect([...files.values()].map(String).sort()).toEqual(['first 2048', 'first 300', 'second 2048', 'second 300']);
});

test('a refused library or camera is explained, with a link to Settings', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderApp(`/photos/add?tripId=${japan.id}`, { trips: [japan] });
  await press('Choose photos');
  expect(screen.getByText(/isn’t allowed to see your photos/)).toBeOnTheScreen();
  await press('Take one');
  expect(screen.getByText(/isn’t allowed to use the camera/)).toBeOnTheScreen();
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a pin on the map opens the viewer, where a swipe turns the photo unless it is zoomed', async () => {
  const photos = ['Gates', 'Grove', 'Pagoda'].map((caption, n) =>
    photo(japan, 'Kyoto', { caption, takenAt: `2026-11-1${n}T09:00:00` }),
  );
  // Reanimated's own double leaves this empty.
  jest.spyOn(jest.requireMock('react-native-reanimated'), 'clamp').mockImplementation(clamp);
  await renderApp('/', { trips: [japan], photos });
  await layOutMaps();
  await press('3 photos here');
  await press(/^Photo: Gates/);
  await layOutMaps();

  async function perform(gesture, field, ...values) {
    fireGestureHandler(
      getByGestureTestId(gesture),
      values.map((value) => ({ [field]: value })),
    );
    await settle();
  }
  await perform('stage-pan', 'translationX', 0, 0, -120, -120);
  expect(screen.getByRole('button', { name: 'Caption: Grove' })).toBeOnTheScreen();
  await perform('stage-pinch', 'scale', 1, 1, 2, 2);
  await perform('stage-pan', 'translationX', 0, 0, -120, -120);
  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

test('on Google’s map a photo is a marker at its place, which opens the viewer', async () => {
  const stillAnswering = () => new Promise(() => {});
  await renderApp('/', { photos: [photo(null, 'Sydney', { caption: 'Harbour' })] }, { answer: stillAnswering });
  await layOutMaps();
  const marker = screen.getByTestId('marker');
  expect(marker.props.coordinate).toEqual({ latitude: CITIES.Sydney.lat, longitude: CITIES.Sydney.lon });
  fireEvent.press(marker);
  expect(await screen.findByRole('button', { name: 'Caption: Harbour' })).toBeOnTheScreen();
});

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Camera, scanFromURLAsync } from 'expo-camera';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';

import { readPixels } from '@/device/barcode-pixels';
import { readBarcodes } from '@/device/barcode-reader';

import { press, renderApp, settle } from '../support/native/render-app.tsx';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  scanFromURLAsync: jest.fn(),
  CameraView: jest.requireActual('react-native').View,
}));

jest.mock('@/device/barcode-pixels', () => ({ readPixels: jest.fn() }));

const PASS = 'M1LOVELACE/ADA        EQX7TZP LHRJFKBA 0117 285J022K0001 100';

async function openScanner(granted) {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  const phone = await renderApp('/flights/edit');
  await press('Scan a boarding pass');
  return phone;
}

async function pickInSystemPicker(fieldName, instant) {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => undefined);
  await press(fieldName);
  if (Platform.OS === 'android') return act(async () => open.mock.lastCall[0].onValueChange({}, new Date(instant)));
  fireEvent(screen.getByTestId('system-picker'), 'valueChange', {}, new Date(instant));
  await press(/^Set /);
}

test('the camera fills the form from a pass, and the system’s pickers set a date and time whatever the phone’s zone', async () => {
  const { stored } = await openScanner(true);
  fireEvent(screen.getByTestId('viewfinder'), 'barcodeScanned', { data: 'https://example.com' });
  expect(screen.getByText('That barcode isn’t a boarding pass.')).toBeOnTheScreen();
  fireEvent(screen.getByTestId('viewfinder'), 'barcodeScanned', { data: PASS });
  await settle();

  await pickInSystemPicker(/^Date:/, '2025-03-01T12:00Z');
  await pickInSystemPicker(/^Departs:/, '2000-01-01T23:30Z');
  await press('Save flight');
  expect(await stored('flights')).toMatchObject([
    { date: '2025-03-01', depLocal: '23:30', flightNumber: 'BA117', seat: '22K', cabin: 'business' },
  ]);
});

test('a refused camera says so, with a way to Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openScanner(false);
  expect(screen.getByText(/isn’t allowed to use the camera/)).toBeOnTheScreen();
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
});

test('a picture’s pixels are read only if the system finds no pass in it, or fails', async () => {
  const picture = { uri: 'file:///cache/ImagePicker/pass.png', jpeg: new Uint8Array() };
  readPixels.mockReturnValue([PASS]);
  scanFromURLAsync.mockResolvedValueOnce([{ data: PASS }]);
  expect(await readBarcodes(picture)).toEqual([PASS]);
  expect(readPixels).not.toHaveBeenCalled();

  scanFromURLAsync.mockResolvedValueOnce([{ data: 'https://example.com' }]);
  expect(await readBarcodes(picture)).toEqual(['https://example.com', PASS]);
  scanFromURLAsync.mockRejectedValueOnce(new Error('MLKit is not available'));
  expect(await readBarcodes(picture)).toEqual([PASS]);
});

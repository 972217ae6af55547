import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

import { type Picked, type Pictures, unreadablePicture, USUAL_QUALITY } from './pictures.types';

const UNTOUCHED = { exif: true, quality: 1, allowsEditing: false };

function picked({ assets }: ImagePickerResult): Picked {
  const chosen = (assets ?? []).map(({ uri, fileName, exif }) => ({
    uri,
    name: fileName ?? undefined,
    exif: exif ?? {},
  }));
  return { refused: false, pictures: chosen };
}

export const pictures: Pictures = {
  async pick(limit = 1) {
    if (!(await requestMediaLibraryPermissionsAsync()).granted) return { refused: true };
    // Android blanks a picture's location without this permission, and so does its newer picker: hence `legacy`.
    if (Platform.OS === 'android') await PermissionsAndroid.request('android.permission.ACCESS_MEDIA_LOCATION');
    const howMany = { allowsMultipleSelection: limit > 1, selectionLimit: limit };
    return picked(await launchImageLibraryAsync({ ...UNTOUCHED, ...howMany, legacy: true }));
  },
  async take() {
    if (!(await requestCameraPermissionsAsync()).granted) return { refused: true };
    return picked(await launchCameraAsync(UNTOUCHED));
  },
  async toJpeg(uri, longestSide, quality = USUAL_QUALITY) {
    const inMemory: { release: () => void }[] = [];
    try {
      const context = ImageManipulator.manipulate(uri);
      inMemory.push(context);
      let image = await context.renderAsync();
      inMemory.push(image);
      if (Math.max(image.width, image.height) > longestSide) {
        const side = image.width >= image.height ? { width: longestSide } : { height: longestSide };
        image = await context.resize(side).renderAsync();
        inMemory.push(image);
      }
      const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      const file = new File(saved.uri);
      const bytes = await file.bytes();
      file.delete();
      return { bytes, width: saved.width, height: saved.height };
    } catch {
      throw unreadablePicture();
    } finally {
      for (const pixels of inMemory) pixels.release();
    }
  },
  openSettings: () => Linking.openSettings(),
};

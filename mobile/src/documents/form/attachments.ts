import { fileNameFor } from '@godwit/core/documents';
import { type Bytes, checkFileSize, checkFileType, mimeOf } from '@godwit/core/files';
import { RefusedError } from '@godwit/core/records';

import type { IconName } from '@/components/icon';
import { pickFile } from '@/device/file-picker';
import { pictures } from '@/device/pictures';
import type { Picked } from '@/device/pictures.types';
import { plainCopies } from '@/device/plain-copies';

// An A4 page at 300 dots an inch, so that small print and barcodes survive.
const LONGEST_SIDE = 3508;
const QUALITY = 0.9;
const HEIC_NAME = /\.hei[cf]$/i;

export const NOT_ALLOWED = 'not_allowed';

/** A form's file. One that has just been chosen has `read`: a function, or the form would copy and compare every byte. */
export type Attachment = { name: string; read?: () => Bytes };

/** Resolves to nothing if the person cancels, and throws the reason for a file that can't be kept. */
export type Choose = () => Promise<Attachment | undefined>;

async function asJpeg(uri: string, name = 'Photo'): Promise<Attachment> {
  const { bytes } = await pictures.toJpeg(uri, LONGEST_SIDE, QUALITY);
  plainCopies.discard(uri);
  checkFileSize(bytes.length);
  return { name: fileNameFor(name, 'image/jpeg'), read: () => bytes };
}

const fromFiles: Choose = async () => {
  const file = await pickFile(['application/pdf', 'image/*', '.heic', '.heif']);
  if (!file) return undefined;
  checkFileSize(file.size);
  if (HEIC_NAME.test(file.name)) return asJpeg(file.uri, file.name);
  const bytes = await file.read();
  plainCopies.discard(file.uri);
  return { name: fileNameFor(file.name, checkFileType(mimeOf(bytes), file.name)), read: () => bytes };
};

async function fromPicked(picked: Picked, what: string): ReturnType<Choose> {
  if (picked.refused) {
    throw new RefusedError({
      code: NOT_ALLOWED,
      message: `Godwit isn’t allowed to use your ${what}. Allow it in Settings.`,
    });
  }
  const picture = picked.pictures.at(0);
  return picture && asJpeg(picture.uri, picture.name);
}

export const SOURCES: { label: string; icon: IconName; choose: Choose }[] = [
  { label: 'Choose a file', icon: 'paperclip', choose: fromFiles },
  { label: 'Pick a photo', icon: 'image', choose: async () => fromPicked(await pictures.pick(), 'photos') },
  { label: 'Take a photo', icon: 'camera', choose: async () => fromPicked(await pictures.take(), 'camera') },
];

import { FILE_TYPES, type FileMime } from '../files/index.ts';
import type { TravelDocument } from '../records/index.ts';

// Few enough to fit a file system's 255 bytes in any script.
const MOST_CHARACTERS = 48;
const UNSAFE = /[\0-\x1f\x7f\\/:*?"<>|\u202a-\u202e\u2066-\u2069]+/g;
const KNOWN_ENDING = /\.(pdf|jpe?g|png|webp|hei[cf]|avif)$/i;

/** Anyone's text as one file or folder name, which can't reach outside its folder. */
export function safeName(text: string): string {
  const short = [...text.replace(UNSAFE, ' ')].slice(0, MOST_CHARACTERS).join('');
  return short.replace(/^[\s.]+|[\s.]+$/g, '') || 'Untitled';
}

/** A safe name whose ending says what the file really is. */
export function fileNameFor(name: string, mime: FileMime): string {
  return `${safeName(name.replace(KNOWN_ENDING, ''))}.${FILE_TYPES[mime].extension}`;
}

/** The name comes first, because `fileMime` is the server's and trails a file that has just been replaced. */
export function fileLabelOf({ fileName, fileMime }: Pick<TravelDocument, 'fileName' | 'fileMime'>): 'PDF' | 'Photo' {
  return /pdf$/i.test(fileName ?? fileMime ?? '') ? 'PDF' : 'Photo';
}

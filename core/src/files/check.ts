import { LIMITS, RefusedError } from '../records/index.ts';

export type Bytes = Uint8Array<ArrayBuffer>;

const SIGNATURE_BYTES = 12;

/** The only kinds of file that are kept. None of them can run a script in the app's origin. */
export const FILE_TYPES = {
  'application/pdf': { extension: 'pdf', signature: /^%PDF/ },
  'image/jpeg': { extension: 'jpg', signature: /^\xff\xd8\xff/ },
  'image/png': { extension: 'png', signature: /^\x89PNG\r\n\x1a\n/ },
  'image/webp': { extension: 'webp', signature: /^RIFF[^]{4}WEBP/ },
} as const;

export type FileMime = keyof typeof FILE_TYPES;
const FILE_MIMES = Object.keys(FILE_TYPES) as FileMime[];

const refused = (code: string, message: string, status: number): RefusedError =>
  new RefusedError({ code, message, field: 'file' }, status);

export function checkFileSize(size: number): void {
  if (size === 0) throw refused('empty_file', 'That file is empty. Choose another.', 400);
  if (size > LIMITS.fileBytes) throw refused('too_large', 'That file is over 20 MB. Choose a smaller one.', 413);
}

/** What a file is, going by its first bytes and never by its name. */
export function mimeOf(bytes: Uint8Array): FileMime | undefined {
  const start = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTES));
  return FILE_MIMES.find((mime) => FILE_TYPES[mime].signature.test(start));
}

export function checkFileType(found: string | undefined, name = ''): FileMime {
  if (/\.pdf$/i.test(name) && found !== 'application/pdf') {
    throw refused('file_type', 'That file is named as a PDF, but isn’t one. Choose another.', 415);
  }
  const mime = FILE_MIMES.find((known) => known === found);
  if (!mime) throw refused('file_type', 'That isn’t a PDF or a picture. Choose a PDF, JPEG, PNG or WebP file.', 415);
  return mime;
}

import type { PlainCopies } from './plain-copies.types';

export const plainCopies: PlainCopies = {
  make(bytes, mime) {
    const blob = new Blob([bytes], { type: mime });
    const uri = URL.createObjectURL(blob);
    return { uri, formPart: blob, discard: () => URL.revokeObjectURL(uri) };
  },
  discard: (uri) => URL.revokeObjectURL(uri),
  // They go when the page does.
  clear() {},
};

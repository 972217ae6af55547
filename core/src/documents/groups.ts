import { DOCUMENT_TYPES, type TravelDocument } from '../records/index.ts';
import { fold } from '../reference/words.ts';
import { expiryOf } from './expiry.ts';
import { WORDING } from './wording.ts';

/** While locked, a search doesn't look at secrets: which documents it found would give them away. */
export function searchDocuments(
  documents: readonly TravelDocument[],
  typed: string,
  locked: boolean,
): TravelDocument[] {
  const words = fold(typed).split(' ');
  return documents.filter(({ type, title, provider, reference, notes, fileName }) => {
    // A number is found however it was spaced.
    const secrets = locked ? [] : [fold(reference ?? '').replaceAll(' ', ''), notes, fileName];
    const text = fold([WORDING[type].heading, title, provider, ...secrets].join(' '));
    return words.every((word) => text.includes(word));
  });
}

/** By type and then title, with the expired ones last in each group. */
export function groupDocuments(documents: readonly TravelDocument[], today: string): TravelDocument[][] {
  const rank = (document: TravelDocument): number => (expiryOf(document, today)?.expired ? 1 : 0);
  const sorted = [...documents].sort((a, b) => rank(a) - rank(b) || a.title.localeCompare(b.title));
  return DOCUMENT_TYPES.map((type) => sorted.filter((document) => document.type === type)).filter(
    (group) => group.length > 0,
  );
}

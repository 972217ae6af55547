import type { Bytes } from '@godwit/core/files';
import { formatCount } from '@godwit/core/format';
import type { Point } from '@godwit/core/geo';
import { PHOTO_SIDES, placeTaken, timeTaken } from '@godwit/core/photos';
import { LIMITS, RULES } from '@godwit/core/records';
import { inTrip } from '@godwit/core/trips';
import { useEffect, useRef, useState } from 'react';

import { useData } from '@/data/context';
import { newId } from '@/device/ids';
import { pictures } from '@/device/pictures';
import type { Picture } from '@/device/pictures.types';

const MOST_NAMED = 3;

export type Source = 'library' | 'camera';

/** A picture that is chosen but not saved. Only its thumbnail is held in memory, since there may be hundreds. */
export type Draft = {
  id: string;
  uri: string;
  thumb: Bytes;
  takenAt: string | null;
  caption: string | null;
  place?: Point;
  /** Whether it is one of those that the next place is for. */
  ticked: boolean;
};

export type Drafts = {
  drafts: Draft[];
  progress?: { label: string; share: number };
  /** Why some of the last choice were left out. */
  leftOut: string[];
  refused?: Source;
  choose: (source: Source) => Promise<void>;
  change: (ids: string[], fields: Partial<Draft>) => void;
  discard: (id: string) => void;
  /** Each one leaves the list once it is on disk, so a failure keeps the rest and repeats none. */
  saveAll: () => Promise<boolean>;
};

async function draftOf({ uri, exif }: Picture): Promise<Draft> {
  const { bytes: thumb } = await pictures.toJpeg(uri, PHOTO_SIDES.thumb);
  return { id: newId(), uri, thumb, takenAt: timeTaken(exif), place: placeTaken(exif), caption: null, ticked: false };
}

function tooMany(count: number): string {
  const ending = count > 0 ? `That leaves out the last ${count > 1 ? count : 'one'}.` : 'This one is full.';
  return `${RULES.photos.limit?.message} ${ending}`;
}

function unreadable(files: Picture[]): string {
  const names = files.flatMap(({ name }) => name ?? []);
  const named = names.length === files.length && names.length <= MOST_NAMED;
  return `Godwit can’t read ${named ? names.join(', ') : formatCount(files.length, 'picture')}, so ${files.length > 1 ? 'they’re' : 'it’s'} left out.`;
}

export function useDrafts(tripId: string): Drafts {
  const { engine, files } = useData();
  const [drafts, setDrafts] = useState<Draft[]>([]);
  const [progress, setProgress] = useState<Drafts['progress']>();
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const [refused, setRefused] = useState<Source>();
  const open = useRef(true);
  useEffect(() => {
    open.current = true;
    return () => void (open.current = false);
  }, []);

  /** One at a time, because a decoded picture is large. It stops if the screen is closed. */
  async function workThrough<T>(
    verb: string,
    items: T[],
    work: (item: T, index: number) => Promise<unknown>,
  ): Promise<void> {
    for (const [index, item] of items.entries()) {
      if (!open.current) return;
      setProgress({ label: `${verb} ${index + 1} of ${items.length}`, share: index / items.length });
      await work(item, index).finally(() => setProgress(undefined));
    }
  }

  async function choose(source: Source): Promise<void> {
    const room = LIMITS.photosPerTrip - inTrip(engine.list('photos'), tripId).length - drafts.length;
    if (room <= 0) return setLeftOut([tooMany(0)]);
    const picked = await (source === 'camera' ? pictures.take() : pictures.pick(room));
    setRefused(picked.refused ? source : undefined);
    if (picked.refused) return;

    const failed: Picture[] = [];
    const excess: Picture[] = [];
    await workThrough('Reading', picked.pictures, async (picture, index) => {
      if (index - failed.length >= room) return excess.push(picture);
      return draftOf(picture).then(
        (draft) => setDrafts((earlier) => [...earlier, draft]),
        () => failed.push(picture),
      );
    });
    setLeftOut([excess.length > 0 ? tooMany(excess.length) : [], failed.length > 0 ? unreadable(failed) : []].flat());
  }

  const discard = (id: string): void => setDrafts((all) => all.filter((draft) => draft.id !== id));

  async function save({ id, uri, thumb, takenAt, caption, place }: Draft): Promise<void> {
    const { bytes: file } = await pictures.toJpeg(uri, PHOTO_SIDES.file);
    await files.save('photos', { id, tripId, takenAt, caption, ...place }, { file, thumb });
    discard(id);
  }

  return {
    drafts,
    progress,
    leftOut,
    refused,
    choose,
    discard,
    change: (ids, fields) =>
      setDrafts((all) => all.map((draft) => (ids.includes(draft.id) ? { ...draft, ...fields } : draft))),
    saveAll: () => workThrough('Saving', drafts, save).then(() => open.current),
  };
}

import { z } from 'zod';

import { type Envelope, id, latitude, longitude, notes, optional } from './fields.ts';

export const photoSchema = z.object({
  tripId: optional(id),
  /** Made on the device, so that a repeated upload replaces the first. */
  fileId: optional(id),
  lat: latitude,
  lon: longitude,
  /** As the camera wrote it, so that it reads the same in every zone. */
  takenAt: optional(z.iso.datetime({ local: true, offset: true }).max(40)),
  caption: notes,
});

export type Photo = Envelope &
  z.output<typeof photoSchema> & {
    storagePath: string | null;
    thumbPath: string | null;
    uploadState: 'pending' | 'done';
  };

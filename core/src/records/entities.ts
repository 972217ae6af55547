// Everything that sync needs to know about each entity. The routes, the queue and the stores read it from here.
import type { z } from 'zod';

import { formatNumber } from '../format/numbers.ts';
import { type Checklist, checklistSchema, type Item, itemSchema, type Template, templateSchema } from './checklist.ts';
import { documentSchema, type TravelDocument } from './document.ts';
import type { Envelope } from './fields.ts';
import { type Flight, type FlightFields, flightSchema, measureFlight } from './flight.ts';
import { LIMITS } from './limits.ts';
import { type Photo, photoSchema } from './photo.ts';
import { type Attraction, attractionSchema, type Stop, stopSchema, type Trip, tripSchema } from './trip.ts';
import { type User, userSchema } from './user.ts';

export type Records = {
  users: User;
  trips: Trip;
  flights: Flight;
  stops: Stop;
  attractions: Attraction;
  photos: Photo;
  documents: TravelDocument;
  templates: Template;
  checklists: Checklist;
  items: Item;
};
export type Entity = keyof Records;

export type Fields = Record<string, unknown>;
/** A record of any entity. A trip's delete lists in `alsoDelete` the photos and documents that go with it. */
export type AnyRecord = Envelope & Fields & { alsoDelete?: string[] | null };
export type Change = { entity: Entity; record: AnyRecord };

export type Parent = {
  entity: Entity;
  field: string;
  /** When the parent is deleted, the child goes too, is unlinked, or goes only if listed in `alsoDelete`. */
  onDelete: 'delete' | 'unlink' | 'ask';
};

export type EntityRules = {
  noun: string;
  schema: z.ZodObject;
  /** Fills in the fields that are worked out from the others. */
  complete?: (fields: Fields) => Fields;
  /** Fields that only the server sets, with their first values. */
  serverFields?: Fields;
  /** Fields that are encrypted wherever they are stored. */
  sealedFields?: string[];
  parent?: Parent;
  /** A delete that destroys something more wins whatever the stamps, and can't be undone. */
  deleteIsFinal?: boolean;
  /** Counted for each value of the field `per`, or else for the whole account. */
  limit?: { max: number; per?: string; message: string };
};

const inTrip = (onDelete: Parent['onDelete']): Parent => ({ entity: 'trips', field: 'tripId', onDelete });

/** Parents come before their children. */
export const RULES: Record<Entity, EntityRules> = {
  users: { noun: 'profile', schema: userSchema, serverFields: { email: '', createdAt: '' } },
  trips: { noun: 'trip', schema: tripSchema, serverFields: { alsoDelete: null }, deleteIsFinal: true },
  flights: {
    noun: 'flight',
    schema: flightSchema,
    complete: (fields) => measureFlight(fields as FlightFields),
    parent: inTrip('unlink'),
    limit: { max: LIMITS.flights, message: `An account holds up to ${formatNumber(LIMITS.flights)} flights.` },
  },
  stops: { noun: 'stop', schema: stopSchema, parent: inTrip('delete'), deleteIsFinal: true },
  attractions: {
    noun: 'attraction',
    schema: attractionSchema,
    parent: { entity: 'stops', field: 'stopId', onDelete: 'delete' },
  },
  photos: {
    noun: 'photo',
    schema: photoSchema,
    serverFields: { storagePath: null, thumbPath: null, uploadState: 'pending' },
    parent: inTrip('ask'),
    deleteIsFinal: true,
    limit: { max: LIMITS.photosPerTrip, per: 'tripId', message: `A trip holds up to ${LIMITS.photosPerTrip} photos.` },
  },
  documents: {
    noun: 'document',
    schema: documentSchema,
    serverFields: { filePath: null, fileMime: null },
    sealedFields: ['reference', 'notes', 'fileName'],
    parent: inTrip('ask'),
    deleteIsFinal: true,
  },
  templates: { noun: 'template', schema: templateSchema },
  checklists: {
    noun: 'checklist',
    schema: checklistSchema,
    serverFields: { shareToken: null, shareEnabled: false },
    parent: inTrip('unlink'),
    deleteIsFinal: true,
  },
  items: {
    noun: 'item',
    schema: itemSchema,
    serverFields: { updatedBy: 'owner' },
    parent: { entity: 'checklists', field: 'checklistId', onDelete: 'delete' },
    limit: { max: LIMITS.items, per: 'checklistId', message: `A checklist holds up to ${LIMITS.items} items.` },
  },
};

export const ENTITIES = Object.keys(RULES) as Entity[];

export function parentIdOf({ entity, record }: Change): string | undefined {
  const parent = RULES[entity].parent;
  return (parent && (record[parent.field] as string | null)) ?? undefined;
}

export function childrenOf(entity: Entity): { entity: Entity; parent: Parent }[] {
  return ENTITIES.flatMap((child) => {
    const { parent } = RULES[child];
    return parent?.entity === entity ? { entity: child, parent } : [];
  });
}

/** Whether a child is deleted along with its parent. One that isn't is unlinked. */
export function goesWithParent({ onDelete }: Parent, childId: string, deleted: AnyRecord): boolean {
  return onDelete === 'delete' || (onDelete === 'ask' && deleted.alsoDelete?.includes(childId) === true);
}

/** The group that a record counts against under its entity's limit, if any. */
export function limitGroupOf(entity: Entity, record: AnyRecord | undefined): string | undefined {
  const { limit } = RULES[entity];
  if (!limit || !record || record.deletedAt) return undefined;
  return limit.per ? ((record[limit.per] as string | null) ?? undefined) : 'account';
}

import { z } from 'zod';

import { type Envelope, id, optional, order, text } from './fields.ts';
import { LIMITS } from './limits.ts';

const line = z.object({ text: text('What goes on the list?'), category: optional(text()) });

export const templateSchema = z.object({
  name: text('What’s this template called?'),
  items: z.array(line).max(LIMITS.items, `A template holds up to ${LIMITS.items} items.`).default([]),
});

export const checklistSchema = z.object({ tripId: optional(id), name: text('What’s this checklist called?') });

export const itemSchema = line.extend({ checklistId: id, order, checked: z.boolean().default(false) });

export type Template = Envelope & z.output<typeof templateSchema>;
export type Checklist = Envelope &
  z.output<typeof checklistSchema> & { shareToken: string | null; shareEnabled: boolean };
export type Item = Envelope & z.output<typeof itemSchema> & { updatedBy: 'owner' | 'web' };

// What a visitor with a share link sees and sends.
export const sharedItemSchema = z.object({
  id: z.string(),
  text: z.string(),
  category: z.string().nullable(),
  checked: z.boolean(),
});
export const sharedListSchema = z.object({ name: z.string(), items: z.array(sharedItemSchema) });
export const shareLinkSchema = z.object({ token: z.string(), url: z.string() });
export const webAddSchema = z.object({ id, text: line.shape.text });
export const webEditSchema = z
  .object({ text: line.shape.text, checked: z.boolean() })
  .partial()
  .refine((change) => Object.keys(change).length > 0, 'Send a text or a checked value.');

export type SharedItem = z.output<typeof sharedItemSchema>;
export type SharedList = z.output<typeof sharedListSchema>;

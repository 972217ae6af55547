// Three devices with clocks an hour apart edit one account through lost requests, lost replies, late pulls, tiny pages and restarts.
import { HOUR_MS } from '@godwit/core/calendar';
import { ENTITIES, inOrder, moveTo, orderAtEnd, RULES } from '@godwit/core/records';
import { expect, test } from 'vitest';

import { openDevice } from '../support/device.ts';
import { seeded } from '../support/random.ts';
import { serverForFile } from '../support/test-file-server.ts';
import { signIn } from '../support/travellers.ts';

const STEPS = 300;
const LOST = new Error('Lost on the way.');

/** Each entity's text field, which carries a mark that is new for every edit, and whatever else it needs. */
const KINDS = {
  trips: ['name', { startDate: '2026-01-01', endDate: '2026-01-09' }],
  flights: ['notes', { date: '2026-01-01', fromAirportId: 2434, toAirportId: 3622 }],
  stops: ['city', { lat: 1, lon: 2 }],
  attractions: ['name'],
  photos: ['caption', { lat: 1, lon: 2 }],
  documents: ['notes', { type: 'visa', title: 'Visa' }],
  templates: ['name'],
  checklists: ['name'],
  items: ['text'],
};

const server = await serverForFile();

const byId = (records) => [...records].sort((a, b) => a.id.localeCompare(b.id));

async function simulate(traveller, random) {
  const devices = await Promise.all([-HOUR_MS, 0, HOUR_MS].map((skew) => openDevice(traveller, { skew, pageRows: 3 })));
  const seen = { overwritten: new Set(), created: new Set(), deleted: new Set(), destroyed: new Set() };
  let marks = 0;

  async function act(device) {
    const entity = random.pick(Object.keys(KINDS));
    const [field, rest] = KINDS[entity];
    const { parent, deleteIsFinal } = RULES[entity];
    const existing = random.pick(byId(device.list(entity)));
    const link = parent && { [parent.field]: random.pick(byId(device.list(parent.entity)))?.id ?? null };
    if (parent?.onDelete === 'delete' && !link[parent.field]) return;

    const [roll, mark] = [random.next(), { [field]: `mark ${(marks += 1)}` }];
    if (!existing || roll < 0.4) {
      const id = random.id();
      if (parent?.onDelete !== 'delete') seen.created.add(id);
      return device.edit(entity, { id, ...rest, ...link, ...mark, order: orderAtEnd([], marks) });
    }
    const { id } = existing;
    if (roll < 0.55) {
      const alsoDelete =
        entity === 'trips'
          ? byId(device.list('photos'))
              .filter((photo) => photo.tripId === id && random.next() < 0.5)
              .map((photo) => photo.id)
          : undefined;
      for (const gone of [id, ...(alsoDelete ?? [])]) seen.deleted.add(gone);
      if (deleteIsFinal) seen.destroyed.add(id);
      return device.edit(entity, { id, deletedAt: new Date().toISOString(), alsoDelete });
    }
    seen.overwritten.add(existing[field]);
    const [place] =
      existing.order === undefined
        ? []
        : moveTo(inOrder(device.list(entity)), id, random.below(device.list(entity).length));
    return device.edit(entity, { ...place, id, ...mark, ...(roll < 0.7 && link) });
  }

  for (let step = 0; step < STEPS; step += 1) {
    const [device, roll] = [random.pick(devices, 1.5), random.next()];
    device.network = async (send) => {
      const luck = random.next();
      if (luck < 0.05) throw LOST;
      const reply = await send();
      if (luck < 0.15) throw LOST;
      // The person carries on while the reply is on its way.
      if (luck < 0.25) await act(device);
      return reply;
    };
    if (roll < 0.65) await act(device);
    else if (roll < 0.93) await device.sync().catch((error) => expect(error).toBe(LOST));
    else await device.restart();
  }

  for (const device of [...devices, ...devices]) {
    device.network = (send) => send();
    await device.sync();
  }
  return { devices, ...seen };
}

test.each([1, 2, 3, 4, 5, 6])(
  'seed %i: devices converge, nothing is lost or orphaned, and no value outlives an edit made on it',
  async (seed) => {
    const traveller = await signIn(server);
    const { devices, overwritten, created, deleted, destroyed } = await simulate(traveller, seeded(seed));
    expect(devices.flatMap((device) => device.queue())).toEqual([]);

    const living = new Set();
    for (const entity of ENTITIES) {
      const stored = byId(await traveller.list(entity));
      for (const device of devices) expect(byId(device.list(entity))).toEqual(stored);
      for (const record of stored) {
        living.add(record.id);
        const parentId = record[RULES[entity].parent?.field];
        if (parentId) expect(living).toContain(parentId);
        expect(overwritten).not.toContain(record[KINDS[entity]?.[0]]);
      }
    }
    expect(living.size).toBeGreaterThan(30);
    expect([...created].filter((id) => !living.has(id) && !deleted.has(id))).toEqual([]);
    expect([...destroyed].filter((id) => living.has(id))).toEqual([]);
  },
);

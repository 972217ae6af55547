import { AxeBuilder } from '@axe-core/playwright';
import { localDate } from '@godwit/core/calendar';

import { seedSample } from '../../dev/sample/seed.ts';
import { expect, shown, signInAs, test as base } from '../support/browser.ts';
import { WIDE } from '../support/chromium.ts';
import { signIn } from '../support/travellers.ts';

const test = base.extend({
  sample: [
    async ({ server }, provide) => {
      const traveller = await signIn(server);
      await seedSample(traveller, localDate());
      await provide(traveller);
    },
    { scope: 'worker' },
  ],
});
test.describe.configure({ timeout: 400_000 });

async function addressesOf({ list, call }) {
  const [flight, stop, attraction, photo, document, checklist, template] = await Promise.all(
    ['flights', 'stops', 'attractions', 'photos', 'documents', 'checklists', 'templates'].map(async (entity) =>
      (await list(entity)).at(-1),
    ),
  );
  const { token } = await (await call('POST', `/checklists/${checklist.id}/share`)).json();
  return [
    '/ /timeline /trips /stats /more /account /about /unsynced /import /export /stats/card /nowhere',
    `/flights/${flight.id} /flights/edit /routes/2434-3622`,
    `/trips/edit /trips/suggested /stops/edit?id=${stop.id} /attractions/edit?id=${attraction.id} /photos/${photo.id}`,
    ['', '/flights', '/photos', '/documents', '/checklists']
      .map((section) => `/trips/${photo.tripId}${section}`)
      .join(' '),
    `/documents /documents/${document.id} /documents/edit`,
    `/checklists /checklists/${checklist.id} /templates/${template.id} /s/${token}`,
  ].flatMap((line) => line.split(' '));
}

async function faultsOn(page) {
  await page.getByRole('heading').or(page.getByRole('img')).first().waitFor();
  await page.waitForLoadState('networkidle');
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  const overflows = await page.evaluate(() => document.documentElement.scrollWidth > window.innerWidth);
  const crashed = await shown(page, 'Something went wrong').isVisible();
  const faults = [
    ...serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
    overflows && 'too wide',
    crashed && 'crashed',
  ];
  return faults.filter(Boolean).map((fault) => `${new URL(page.url()).pathname} ${fault}`);
}

for (const [name, options] of [
  ['a small phone, light', { viewport: { width: 320, height: 640 }, colorScheme: 'light' }],
  ['a wide window, dark', { ...WIDE, colorScheme: 'dark' }],
]) {
  test.describe(name, () => {
    test.use({ ...options, contextOptions: { reducedMotion: 'reduce' } });

    test('every screen opens by its address, fits, and has nothing serious for axe', async ({
      page,
      server,
      sample,
    }) => {
      await page.goto('/');
      const faults = await faultsOn(page);
      await signInAs(page, server, sample.email);
      for (const address of await addressesOf(sample)) {
        await page.goto(address);
        faults.push(...(await faultsOn(page)));
      }
      expect(faults).toEqual([]);
    });
  });
}

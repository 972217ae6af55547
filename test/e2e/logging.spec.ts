import { formatDateAs } from '@godwit/core/format';

import { button, expect, field, shown, test } from '../support/browser.ts';
import { WIDE } from '../support/chromium.ts';
import { logFlight, pickAirport } from '../support/flight-form.ts';
import { flight } from '../support/flights.ts';

const [LHR, JFK] = [2434, 3622];
const BA117 = { flightNumber: 'BA117', airlineId: 1355, aircraft: 'Boeing 777-300ER', cabin: 'business' };

test.beforeEach(({ traveller }) =>
  traveller.save('flights', flight('2025-10-12 LHR JFK 08:25 11:20', BA117), flight('2025-10-18 JFK LHR')),
);

async function added(traveller) {
  await expect.poll(() => traveller.list('flights')).toHaveLength(3);
  return (await traveller.list('flights'))[2];
}

test('a return flight takes three taps', async ({ page, start, traveller }) => {
  await start('/timeline');
  await button(page, /^LHR to JFK/).click();
  await button(page, 'Add return flight').click();
  await button(page, 'Save flight').click();
  expect(await added(traveller)).toMatchObject({
    fromAirportId: JFK,
    toAirportId: LHR,
    airlineId: 1355,
    cabin: 'business',
  });
  await button(page, /Your \w+ flight on this route/).click();
  await expect(shown(page, '3 flights · 5,540 km each way')).toBeVisible();
});

test('a known route takes three taps and no keys', async ({ page, start, traveller }) => {
  await start();
  await button(page, 'Add flight').click();
  await page.getByRole('option', { name: /^JFK/ }).click();
  await button(page, 'Save flight').click();
  const today = await page.evaluate(() => new Date().toLocaleDateString('en-CA'));
  expect(await added(traveller)).toMatchObject({
    date: today,
    fromAirportId: LHR,
    toAirportId: JFK,
    cabin: 'business',
  });
  await expect(shown(page, 'Your 3rd flight on this route')).toBeVisible();
});

test('a new destination takes four taps and three keys', async ({ page, start, traveller }) => {
  await start();
  await button(page, 'Add flight').click();
  await field(page, 'To').click();
  await page.keyboard.type('nbo');
  await page.getByRole('option').first().click();
  await button(page, 'Save flight').click();
  await expect(shown(page, 'Nairobi')).toBeVisible();
  expect((await added(traveller)).fromAirportId).toBe(LHR);
});

test('a number fills the airline, and one flown before offers the rest', async ({ page, start, traveller }) => {
  await start('/flights/edit');
  await field(page, 'Flight number').pressSequentially('lh 4');
  await expect(field(page, 'Airline')).toHaveValue('Lufthansa');
  await field(page, 'Flight number').fill('ba 117');
  await button(page, /Flown before: British Airways BA117/).click();
  await expect(shown(page, '5,540 km · 7 h 55 min')).toBeVisible();
  await button(page, 'Save flight').click();
  expect(await added(traveller)).toMatchObject({ ...BA117, toAirportId: JFK, depLocal: '08:25', airlineName: null });
});

test('Fly again and Add next leg start from the flight', async ({ page, start }) => {
  await start('/timeline');
  await button(page, /^LHR to JFK/).click();
  await button(page, 'Fly again').click();
  await expect(field(page, 'Departs')).toHaveValue('08:25');
  await button(page, 'Close').click();
  await button(page, 'Add next leg').click();
  await expect(button(page, /^From: JFK/)).toBeVisible();
  await expect(field(page, 'Date')).toHaveValue('Sun 12 Oct 2025');
});

test('errors sit at their fields, and an odd duration only warns', async ({ page, start, traveller }) => {
  await start('/flights/edit');
  await field(page, 'Date').fill('31 Feb 2025');
  await field(page, 'Flight number').fill('B');
  await button(page, 'Save flight').click();
  await expect(page.getByRole('alert')).toHaveText([/^When did you fly/, 'Where did you fly to?', /^Use 2 to 8/]);
  await expect(field(page, 'Date')).toBeFocused();

  await field(page, 'Date').fill('28/2/25');
  await pickAirport(page, 'To', 'CDG');
  await expect(page.getByRole('alert')).toHaveText([/^Use 2 to 8/]);
  await field(page, 'Flight number').fill('');
  await field(page, 'Departs').fill('10');
  await field(page, 'Arrives').fill('11');
  await expect(page.getByRole('alert')).toHaveText(/^These times give no flight/);
  await field(page, 'Arrives').fill('9pm');
  await expect(shown(page, /^10 h is very long/)).toBeVisible();
  await button(page, 'Save flight').click();
  expect(await added(traveller)).toMatchObject({ date: '2025-02-28', arrLocal: '21:00', durationMin: 600 });
});

test('an error goes as soon as the other field of its rule is put right', async ({ page, start }) => {
  await start('/trips/edit');
  await field(page, 'Name').fill('Lisbon');
  await field(page, 'Starts').fill('12 May 2025');
  await field(page, 'Ends').fill('9 may');
  await button(page, 'Save trip').click();
  await expect(page.getByRole('alert')).toHaveText('A trip can’t end before it starts.');
  await field(page, 'Starts').fill('2 May 2025');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a date or time is read as the focus leaves it, and a flight with no year is in the past', async ({
  page,
  start,
}) => {
  await start('/flights/edit');
  const inDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);
  const meant = [inDays(-250), inDays(-251)].find((date) => !date.endsWith('02-29'));
  await field(page, 'Date').fill(formatDateAs(meant, 'd MMM'));
  await field(page, 'Departs').fill('25:70');
  await expect(field(page, 'Date')).toHaveValue(formatDateAs(meant, 'EEE d MMM yyyy'));
  await expect(page.getByRole('alert')).toHaveCount(0);
  await field(page, 'Date').fill('soon');
  await field(page, 'Seat').focus();
  await expect(page.getByRole('alert')).toHaveText([/^Enter a date/, /^Enter a time/]);
});

test('an old flight is dated by year or by month, typed or picked', async ({ page, start, traveller }) => {
  await start();
  await logFlight(page, '1998', 'LHR', 'SFO');
  await expect(shown(page, '1998')).toBeVisible();
  await button(page, 'Edit flight').click();
  for (const name of ['Open the calendar', 'January 1998', '1997', 'Oct', 'Some time in October 1997', 'Save flight'])
    await button(page, name).click();
  await expect(shown(page, 'Oct 1997')).toBeVisible();
  await expect.poll(() => added(traveller)).toMatchObject({ date: '1997-10-01', datePrecision: 'month' });
});

test('deleting asks first, and Undo brings the flight back whole', async ({ page, start, traveller }) => {
  await start('/timeline');
  await button(page, /^LHR to JFK/).click();
  await button(page, 'Edit flight').click();
  await button(page, 'Delete flight').click();
  await button(page.getByRole('dialog'), 'Delete flight').click();
  await expect.poll(() => traveller.list('flights')).toHaveLength(1);
  await button(page, 'Undo').click();
  await expect(button(page, /^LHR to JFK.*BA117/)).toBeVisible();
  await expect.poll(() => traveller.list('flights')).toHaveLength(2);
});

for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('editing the seat leaves the date alone', async ({ page, start, traveller }) => {
      await traveller.save('flights', flight('2025-03-01 LHR LIS'));
      await start('/timeline');
      await button(page, /^LHR to LIS.*1 Mar 2025/).click();
      await button(page, 'Edit flight').click();
      await expect(field(page, 'Date')).toHaveValue('Sat 1 Mar 2025');
      await field(page, 'Seat').fill('2A');
      await button(page, 'Save flight').click();
      await expect(shown(page, '1 Mar 2025')).toBeVisible();
      await expect.poll(() => added(traveller)).toMatchObject({ date: '2025-03-01', seat: '2A' });
    });
  });
}

test.describe('on a wide screen', () => {
  test.use(WIDE);

  test('the whole form works from the keyboard, and Escape asks before losing it', async ({
    page,
    start,
    traveller,
  }) => {
    await start();
    const { keyboard } = page;
    async function tabTo(control) {
      for (
        let presses = 0;
        presses < 12 && !(await control.evaluate((element) => element === document.activeElement));
        presses += 1
      )
        await keyboard.press('Tab');
      await expect(control).toBeFocused();
    }
    const typeIn = (name, text) => tabTo(field(page, name)).then(() => keyboard.type(text));

    await tabTo(button(page, 'Add flight'));
    await keyboard.press('Enter');
    await expect(field(page, 'To')).toBeFocused();
    for (let presses = 0; presses < 3; presses += 1) await keyboard.press('Shift+Tab');
    await typeIn('Date', '9 nov 2025');
    await typeIn('To', 'tokyo');
    await keyboard.press('ArrowDown');
    await keyboard.press('Enter');
    await typeIn('Flight number', 'jl44');
    await typeIn('Departs', '1900');
    await typeIn('Arrives', '5:50 pm');
    await tabTo(page.getByRole('radio', { name: 'Premium' }));
    await keyboard.press('Space');
    await typeIn('Seat', '22K');
    await typeIn('Aircraft', '350-1');
    await keyboard.press('ArrowDown');
    await keyboard.press('Enter');

    await keyboard.press('Escape');
    await tabTo(button(page, 'Keep editing'));
    await keyboard.press('Enter');
    await expect(field(page, 'Aircraft')).toBeFocused();
    await keyboard.press('Enter');
    await expect(shown(page, 'Narita')).toBeVisible();
    expect(await added(traveller)).toMatchObject({
      date: '2025-11-09',
      flightNumber: 'JL44',
      durationMin: 830,
      cabin: 'premium',
      seat: '22K',
      aircraft: 'Airbus A350-1000',
    });
  });
});

import { button, field } from './browser.ts';

export async function pickAirport(page, label, code) {
  const chosen = button(page, new RegExp(`^${label}: `));
  await chosen.or(field(page, label)).waitFor();
  if (await chosen.isVisible()) await chosen.click();
  await field(page, label).fill(code);
  await page
    .getByRole('option', { name: new RegExp(`^${code}`) })
    .first()
    .click();
}

/** Opens the form, fills in a date and two airports, and presses Save. */
export async function logFlight(page, date, from, to) {
  await button(page, 'Add flight').first().click();
  await field(page, 'Date').fill(date);
  await pickAirport(page, 'From', from);
  await pickAirport(page, 'To', to);
  await button(page, 'Save flight').click();
}

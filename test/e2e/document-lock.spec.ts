import { button, expect, field, openTab, shown, signInAs, test } from '../support/browser.ts';
import {
  attach,
  choosePasscode,
  enterPasscode,
  lockSwitch,
  openDocuments,
  pdfPage,
  PASSCODE,
  SECRETS,
  storedInBrowser,
  visaPdf,
} from '../support/documents.ts';
import { saveDocumentWithFile } from '../support/stored-files.ts';
import { codeFor } from '../support/travellers.ts';

const locked = (page) => shown(page, 'Your documents are locked');

async function addAuthenticator(page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  const options = { protocol: 'ctap2', transport: 'internal', hasUserVerification: true, isUserVerified: true };
  const { authenticatorId } = await devtools.send('WebAuthn.addVirtualAuthenticator', { options });
  return {
    recognises: (isUserVerified) => devtools.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified }),
  };
}

async function addExpiredInsurance(page) {
  await openDocuments(page);
  await button(page, 'Add document').click();
  await field(page, 'Title').fill('Winter sports cover');
  await field(page, 'Policy number').fill('SKI-5519');
  await field(page, 'Valid to').fill('30 Apr 2020');
  await attach(page, 'policy.pdf', await visaPdf());
  await button(page, 'Save document').click();
  const row = button(page, /^Winter sports cover.*PDF · Ready offline.*Expired/);
  await expect(row.getByText('Expired')).toHaveCSS('color', 'rgb(156, 59, 49)');
  await button(page, 'Back').click();
  return row;
}

/** A visa in a trip, in a browser that has just been given its passcode. */
async function lockWithPasscode({ page, start, traveller }) {
  const [trip] = await traveller.save('trips', { name: 'Kenya', startDate: '2027-02-06', endDate: '2027-02-17' });
  const { document } = await saveDocumentWithFile(traveller, await visaPdf(), {
    ...SECRETS,
    type: 'frequentFlyer',
    tripId: trip.id,
  });
  await start('/more');
  await lockSwitch(page).click();
  await choosePasscode(page);
  await expect.poll(() => traveller.list('users')).toMatchObject([{ docLock: true }]);
  return document;
}

async function confirmByEmail(page, server, { email }) {
  await button(page, 'Send code').click();
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(codeFor(server, email));
}

test('acceptance 9: expired insurance is tagged, and with the lock on, opening it asks for biometrics', async ({
  page,
  start,
}) => {
  const authenticator = await addAuthenticator(page);
  await start();
  const row = await addExpiredInsurance(page);
  await lockSwitch(page).click();
  await expect(lockSwitch(page)).toBeChecked();

  await page.goto('/documents');
  await authenticator.recognises(false);
  await row.click();
  await expect(page.getByRole('alert')).toContainText('couldn’t confirm it’s you');
  expect(await page.content()).not.toContain('SKI-5519');

  await authenticator.recognises(true);
  await button(page, 'Unlock documents').click();
  await expect(shown(page, 'SKI-5519')).toBeVisible();
  await expect(pdfPage(page)).toBeVisible();
});

test('acceptance 9: with no biometrics it asks for a passcode, and wrong ones bring a wait', async ({
  page,
  start,
}) => {
  await page.clock.install();
  await start();
  const row = await addExpiredInsurance(page);
  await lockSwitch(page).click();
  await choosePasscode(page);
  expect(await storedInBrowser(page)).not.toContain(`"${PASSCODE}`);

  await page.goto('/documents');
  await row.click();
  for (let guess = 0; guess < 5; guess += 1) await enterPasscode(page, `00000${guess}`);
  await expect(page.getByRole('alert')).toContainText(/isn’t your passcode. Try again in \d+ seconds/);
  await page.reload();
  await enterPasscode(page);
  await expect(page.getByRole('alert')).toContainText('too many wrong passcodes');
  await page.clock.fastForward('00:30');
  await enterPasscode(page);
  await expect(shown(page, 'SKI-5519')).toBeVisible();
});

test('while locked, no way in shows a reference, a note or a file', async ({ page, start, traveller }) => {
  const { id, tripId } = await lockWithPasscode({ page, start, traveller });
  for (const path of [
    `/documents/${id}`,
    `/documents/edit?id=${id}`,
    `/documents/file?id=${id}`,
    `/trips/${tripId}/documents`,
    '/documents',
  ]) {
    await page.goto(path);
    await expect(shown(page, 'Kenya eTA')).toBeVisible();
    const html = await page.content();
    expect([...Object.values(SECRETS), 'Page 1'].filter((secret) => html.includes(secret))).toEqual([]);
  }
  await button(page, 'Search documents').click();
  await page.getByRole('searchbox').fill('5520');
  await expect(shown(page, /^No document matches/)).toBeVisible();

  await page.goto('/account');
  await button(page, /^Download everything/).click();
  await expect(page.getByRole('dialog', { name: 'Enter your passcode' })).toBeVisible();
  await page.goto('/more');
  await lockSwitch(page).click();
  await button(page, 'Cancel').click();
  await expect(lockSwitch(page)).toBeChecked();
});

test('it locks after a minute away and not before, and a half-made edit is still there afterwards', async ({
  page,
  start,
  traveller,
}) => {
  const setVisibility = (value) =>
    page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  async function leaveFor(time) {
    await setVisibility('hidden');
    await page.clock.fastForward(time);
    await setVisibility('visible');
  }
  await page.clock.install();
  const { id } = await lockWithPasscode({ page, start, traveller });
  await page.goto(`/documents/edit?id=${id}`);
  await enterPasscode(page);
  await field(page, 'Notes').fill('Half a thought');
  await leaveFor('00:45');
  await expect(field(page, 'Notes')).toBeVisible();
  await leaveFor('01:00');
  await expect(locked(page)).toBeVisible();
  expect(await page.content()).not.toContain('Half a thought');
  await page.keyboard.press('Escape');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Unlock documents').click();
  await enterPasscode(page);
  await expect(field(page, 'Notes')).toHaveValue('Half a thought');

  await button(page, 'Save document').click();
  await button(page, 'Search documents').click();
  await page.getByRole('searchbox').fill(SECRETS.reference);
  await button(page, 'Add document').click();
  await field(page, 'Policy number').fill(SECRETS.reference);
  await leaveFor('01:00');
  await expect(locked(page)).toBeVisible();
  expect(await page.content()).not.toContain(SECRETS.reference);
});

test('a forgotten passcode takes an emailed code, which leaves no extra sign-in behind', async ({
  page,
  start,
  server,
  traveller,
}) => {
  const { id } = await lockWithPasscode({ page, start, traveller });
  await page.goto(`/documents/${id}`);
  await button(page, 'Forgotten your passcode?').click();
  await confirmByEmail(page, server, traveller);
  await choosePasscode(page, 'a new one');
  await page.reload();
  await enterPasscode(page, 'a new one');
  await expect(shown(page, SECRETS.reference)).toBeVisible();
  expect(await (await traveller.call('GET', '/account/summary')).json()).toMatchObject({ otherDevices: 1 });
});

test('turning it on locks every device, and turning it off unlocks only one', async ({
  page,
  start,
  server,
  traveller,
  anotherDevice,
}) => {
  const other = await anotherDevice();
  await other.clock.install();
  await signInAs(other, server, traveller.email);
  const { id } = await lockWithPasscode({ page, start, traveller });
  await other.clock.fastForward('11:00');
  await other.goto(`/documents/${id}`);
  await expect(locked(other)).toBeVisible();

  await lockSwitch(page).click();
  await enterPasscode(page);
  await page.getByRole('radio', { name: 'Miles' }).click();
  await expect(lockSwitch(page)).not.toBeChecked();
  await expect.poll(() => traveller.list('users')).toMatchObject([{ docLock: false, units: 'mi' }]);

  await other.goto('/');
  await openTab(other, 'More');
  await expect(other.getByRole('radio', { name: 'Miles' })).toBeChecked();
  await other.goto(`/documents/${id}`);
  await button(other, 'Set up this browser').click();
  await confirmByEmail(other, server, traveller);
  await choosePasscode(other);
  await expect(shown(other, SECRETS.reference)).toBeVisible();
});

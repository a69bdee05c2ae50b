import { randomUUID } from 'node:crypto';

import { MINUTE_MS, type OperatorProfile, type Trip } from '@farelane/domain';
import type { Browser, Page } from 'playwright-core';

import { TEST_CARDS } from '../fakes/testCards';
import { createAdmin } from '../support/actors/actors';
import { closeClients } from '../support/actors/clients';
import { listDocuments, readDocument } from '../support/actors/database';
import { readSignInCode } from '../support/actors/inbox';
import { openPreview } from '../support/browser/openPreview';
import { fillField, pressButton } from '../support/browser/planTrip';
import { getPreviewUrl } from '../support/emulators/addresses';
import { launchChromium } from '../support/emulators/launchChromium';

const BOOKING_TIMEOUT_MS = 4 * MINUTE_MS;

let browser: Browser;

beforeAll(async () => {
  browser = await launchChromium();
});

afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));

afterAll(async () => {
  await browser.close();
  await closeClients();
});

const waitForText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

const chooseOption = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: true }).click();

/** Waits until the element that `selector` matches has another value of `attributeName`. */
async function waitForAttributeChange(page: Page, selector: string, attributeName: string) {
  const firstValue = await page.locator(selector).getAttribute(attributeName);
  await page.locator(`${selector}:not([${attributeName}="${firstValue}"])`).waitFor();
}

async function signIn(page: Page, name: string, phone: string) {
  const email = `${randomUUID()}@example.test`;
  await fillField(page, 'Phone number or email', email);
  await pressButton(page, 'Continue');
  await page.getByLabel('Sign-in code').waitFor();
  await page.getByLabel('Sign-in code').fill(await readSignInCode(email));
  await fillField(page, 'Full name', name);
  await fillField(page, 'Mobile number', phone);
}

async function signUpRider(page: Page, name: string) {
  await signIn(page, name, '91000 00001');
  await pressButton(page, 'Create account');
  await waitForText(page, 'No trips yet');
}

/** The small radius leaves out the requests that other tests post in the city. */
async function signUpOperator(page: Page, companyName: string) {
  await signIn(page, 'Suresh Gowda', '91000 00002');
  await chooseOption(page, /^Operator/);
  await fillField(page, 'Company name', companyName);
  await fillField(page, 'Licence number', 'KA-TO-2024-0113');
  await pressButton(page, /^Based in/);
  await page.getByLabel('Search for a place').fill('blr airport');
  await pressButton(page, /^Bengaluru Airport, /);
  await chooseOption(page, '25 km');
  await pressButton(page, 'Create account');
  await waitForText(page, 'Waiting for approval');
}

async function approveOperator(companyName: string) {
  const [{ userId: operatorId }] = await listDocuments<OperatorProfile>('operatorProfiles', {
    companyName,
  });
  await (await createAdmin()).run('setOperatorStatus', { operatorId, status: 'approved' });
  return operatorId;
}

async function postRequest(page: Page) {
  await pressButton(page, 'Plan trip');
  await fillField(page, 'Pickup', 'blr airport');
  await pressButton(page, /^Bengaluru Airport, /);
  await fillField(page, 'Drop-off', 'Mysore palace');
  await pressButton(page, /^Mysuru Palace, /);
  await waitForText(page, /^Fare guide/);
  await fillField(page, 'Your offer', '4,170');
  await pressButton(page, 'Send request');
  await waitForText(page, 'Waiting for quotes');
}

async function sendQuote(page: Page) {
  await pressButton(page, /To Mysuru Palace ₹4,170/);
  await fillField(page, 'Your quote', '4300');
  await fillField(page, 'Car model', 'Honda Amaze');
  await fillField(page, 'Number plate', 'ka01ab1234');
  await fillField(page, 'Driver’s name', 'Ravi');
  await pressButton(page, 'Send quote');
  await waitForText(page, 'You quoted ₹4,300');
}

async function acceptAndPay(page: Page) {
  await pressButton(page, /^Accept ₹4,300 from/);
  await pressButton(page, 'Accept and pay ₹4,300');
  await fillField(page, 'Card number', TEST_CARDS.decline.number);
  await fillField(page, 'Expiry', '08/39');
  await page.getByLabel('CVV').fill('123');
  await fillField(page, 'Name on card', 'Ananya Rao');
  await pressButton(page, 'Pay ₹4,300');
  await waitForText(page, 'Your card was declined');
  await fillField(page, 'Card number', TEST_CARDS.approve.number);
  await pressButton(page, 'Retry payment');
  await waitForText(page, 'Your trip is confirmed');
}

async function pickUpRider(operatorPage: Page, riderPage: Page) {
  await chooseOption(operatorPage, /^Trips/);
  await pressButton(operatorPage, /To Mysuru Palace.*KA 01 AB 1234/);
  await pressButton(operatorPage, 'Start pickup');
  await waitForText(riderPage, 'Ravi is on the way');
  const pickupCode = await riderPage.getByRole('img', { name: /^Pickup code/ }).innerText();
  await pressButton(operatorPage, 'Enter code');
  await operatorPage.getByLabel('Pickup code', { exact: true }).fill(pickupCode);
  await pressButton(operatorPage, 'Start trip');
  await waitForText(riderPage, /^Arriving at/);
}

/** Opens the link that the rider shares. The preview shows a share sheet's text in a prompt. */
async function openSharePage(riderPage: Page) {
  await pressButton(riderPage, 'Share trip');
  const [sharedText] = await Promise.all([
    riderPage.waitForEvent('dialog').then(async (dialog) => {
      await dialog.dismiss();
      return dialog.defaultValue();
    }),
    pressButton(riderPage, 'Share link'),
  ]);
  await pressButton(riderPage, 'Close');
  const sharePage = await browser.newPage();
  await sharePage.goto(sharedText.slice(sharedText.indexOf('http')));
  return sharePage;
}

async function endTrip(page: Page) {
  await pressButton(page, 'End trip');
  // The simulated car reaches Mysuru in a minute, and only an earlier end asks for confirmation.
  const confirmButton = page.getByRole('button', { name: 'Yes, end trip' });
  await confirmButton.or(page.getByText('Trip completed')).first().waitFor();
  if (await confirmButton.isVisible()) await confirmButton.click();
  await waitForText(page, 'Trip completed');
}

async function rateTrip(page: Page) {
  await chooseOption(page, '4 stars, Very good');
  await pressButton(page, 'Submit rating');
  await waitForText(page, 'Thanks for your rating');
}

test(
  'a rider and an operator complete a booking side by side, from sign-in to rating',
  async () => {
    const companyName = `Airport Cabs ${randomUUID().slice(0, 4)}`;
    const [riderPage, operatorPage] = await Promise.all([
      openPreview(browser),
      openPreview(browser),
    ]);
    await Promise.all([
      signUpRider(riderPage, 'Ananya Rao'),
      signUpOperator(operatorPage, companyName),
    ]);
    const operatorId = await approveOperator(companyName);

    await postRequest(riderPage);
    await sendQuote(operatorPage);
    await acceptAndPay(riderPage);
    await pickUpRider(operatorPage, riderPage);
    const sharePage = await openSharePage(riderPage);
    await Promise.all([
      waitForAttributeChange(riderPage, '[data-testid="map-vehicle"]', 'data-position'),
      waitForAttributeChange(sharePage, '#maps-link', 'href'),
    ]);
    await endTrip(operatorPage);
    await rateTrip(riderPage);

    expect(await listDocuments<Trip>('trips', { operatorId })).toMatchObject([
      { status: 'completed', fare: 4300_00, ratingStars: 4 },
    ]);
    expect(await readDocument(`operatorProfiles/${operatorId}`)).toMatchObject({ ratingAvg: 4 });
    for (const page of [riderPage, operatorPage, sharePage]) {
      expect(await page.pageErrors()).toEqual([]);
    }
  },
  BOOKING_TIMEOUT_MS,
);

test('two tabs of one browser keep separate sign-ins', async () => {
  const firstTab = await openPreview(browser);
  await signUpRider(firstTab, 'Ananya Rao');
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(getPreviewUrl());
  await signUpRider(secondTab, 'Meera Iyer');

  await Promise.all([firstTab.reload(), secondTab.reload()]);

  await expect(waitForText(firstTab, /Ananya/)).resolves.toBeUndefined();
  await expect(waitForText(secondTab, /Meera/)).resolves.toBeUndefined();
});

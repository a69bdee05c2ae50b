import { randomInt, randomUUID } from 'node:crypto';

import { durations, limits } from '@farelane/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { useClockStore } from '../../frontend/src/store/clockStore';
import { createAdmin, createOperator, createSignedInUser } from '../support/actors/actors';
import { listDocuments, readDocument } from '../support/actors/database';
import { readSignInCode } from '../support/actors/inbox';
import { expireResendDelay, expireSignInCode } from '../support/actors/signInRecords';
import { chooseOption, fillField, waitUntilTextGone } from '../support/app/screenSteps';
import { renderApp } from '../support/app/renderApp';
import { pressButton } from '../support/app/riderSteps';

const createEmail = () => `${randomUUID()}@example.test`;
const createPhone = () => `91${randomInt(10_000_000, 100_000_000)}`;
const getWrongCode = (code) => (code === '000000' ? '111111' : '000000');

async function requestCode(identifier) {
  await fillField('Phone number or email', identifier);
  await pressButton('Continue');
  await screen.findByLabelText('Sign-in code');
}

const enterCode = (code) => fireEvent.changeText(screen.getByLabelText('Sign-in code'), code);

async function signInWith(identifier) {
  await requestCode(identifier);
  enterCode(await readSignInCode(identifier));
  await screen.findByText('Set up your account');
}

const advanceClockPastResendDelay = () =>
  act(async () =>
    useClockStore.setState(({ offsetMs }) => ({
      offsetMs: offsetMs + durations.signInResendDelay,
    })),
  );

describe('sign-in', () => {
  test('an e-mailed code, pasted with a space, signs in without another tap', async () => {
    const email = createEmail();
    await renderApp();
    await requestCode(` ${email.toUpperCase()} `);
    const code = await readSignInCode(email);

    enterCode(`${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await screen.findByText('Set up your account')).toBeOnTheScreen();
  });

  test('a phone sign-in prefills that number in Role Setup', async () => {
    const phone = createPhone();
    await renderApp();

    await signInWith(phone);

    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue(
      `+91 ${phone.slice(0, 5)} ${phone.slice(5)}`,
    );
  });

  test('an invalid identifier gets a message at its field', async () => {
    await renderApp();
    await fillField('Phone number or email', 'asha@');

    await pressButton('Continue');

    expect(
      await screen.findByText('Enter a valid mobile number or email address'),
    ).toBeOnTheScreen();
  });

  test('a wrong code uses one try and empties the boxes', async () => {
    const email = createEmail();
    await renderApp();
    await requestCode(email);

    enterCode(getWrongCode(await readSignInCode(email)));

    expect(await screen.findByText('That code isn’t right. 4 tries left.')).toBeOnTheScreen();
    expect(await screen.findByDisplayValue('')).toBe(screen.getByLabelText('Sign-in code'));
  });

  test('after the last wrong try, a new code signs in', async () => {
    const email = createEmail();
    await renderApp();
    await requestCode(email);
    const wrongCode = getWrongCode(await readSignInCode(email));
    for (let triesLeft = limits.maxSignInTries - 1; triesLeft > 0; triesLeft -= 1) {
      enterCode(wrongCode);
      await screen.findByText(new RegExp(`${triesLeft} tr(y|ies) left`));
      await screen.findByDisplayValue('');
    }
    enterCode(wrongCode);
    await screen.findByText('Too many wrong tries. Ask for a new code.');
    await expireResendDelay(email);
    await advanceClockPastResendDelay();

    await pressButton('Send a new code');
    await screen.findByText('We sent you a new code');
    enterCode(await readSignInCode(email));

    expect(await screen.findByText('Set up your account')).toBeOnTheScreen();
  });

  test('an expired code asks for a new one', async () => {
    const email = createEmail();
    await renderApp();
    await requestCode(email);
    await expireSignInCode(email);

    enterCode(await readSignInCode(email));

    expect(await screen.findByText('That code has expired. Ask for a new one.')).toBeOnTheScreen();
  });

  test('continuing with the same address within the resend delay keeps the first code', async () => {
    const email = createEmail();
    await renderApp();
    await requestCode(email);
    const firstCode = await readSignInCode(email);

    await pressButton('Change email');
    await requestCode(email.toUpperCase());
    enterCode(firstCode);

    expect(await screen.findByText('Set up your account')).toBeOnTheScreen();
  });

  test('an unreachable server disables Continue and says so', async () => {
    await renderApp({ isServerReachable: false });

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('a code that did not reach the server can be sent again without retyping', async () => {
    const email = createEmail();
    const app = await renderApp();
    await requestCode(email);
    app.setServerReachable(false);
    enterCode(await readSignInCode(email));
    await screen.findByText(/We couldn’t reach Farelane/);

    app.setServerReachable(true);
    await pressButton('Sign in');

    expect(await screen.findByText('Set up your account')).toBeOnTheScreen();
  });

  test('a restart keeps the sign-in and the Role Setup draft', async () => {
    const { adapters } = await renderApp();
    await signInWith(createEmail());
    await fillField('Full name', 'ಆಶಾ');

    await renderApp({ storedItems: adapters.storage.items });

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('ಆಶಾ');
  });
});

describe('role setup', () => {
  async function fillPersonalDetails() {
    await fillField('Full name', ' Asha D’Souza ');
    await fillField('Mobile number', '09100000001');
  }

  test('a rider is stored with normalised details and reaches Home', async () => {
    const user = await createSignedInUser();
    await renderApp({ user });
    await fillPersonalDetails();

    await pressButton('Create account');

    await screen.findByText('No trips yet');
    expect(await readDocument(`users/${user.id}`)).toMatchObject({
      role: 'rider',
      name: 'Asha D’Souza',
      phone: '+919100000001',
    });
  });

  test('an operator is stored with a service area and waits for approval', async () => {
    const user = await createSignedInUser();
    await renderApp({ user });
    await chooseOption(/^Operator/);
    await fillPersonalDetails();
    await fillField('Company name', 'Chamundi Cabs');
    await fillField('Licence number', 'ka-to-2026-0042');
    await pressButton(/^Based in/);
    await fillField('Search for a place', 'mysore palace');
    await pressButton(/^Mysuru Palace,/);
    await screen.findByRole('button', { name: 'Based in, Mysuru Palace' });
    await chooseOption('100 km');
    await screen.findByRole('radio', { name: '100 km', checked: true });

    await pressButton('Create account');

    await screen.findByText('Waiting for approval');
    expect(await readDocument(`operatorProfiles/${user.id}`)).toMatchObject({
      status: 'pending',
      licenceNo: 'KA-TO-2026-0042',
      serviceCentreLabel: 'Mysuru Palace',
      serviceRadiusKm: 100,
    });
  });

  test('an operator without company details gets messages, and nothing is saved', async () => {
    const user = await createSignedInUser();
    await renderApp({ user });
    await chooseOption(/^Operator/);
    await fillPersonalDetails();

    await pressButton('Create account');

    expect(await screen.findByText('Enter your company name')).toBeOnTheScreen();
    expect(screen.getByText('Choose where you are based')).toBeOnTheScreen();
    expect(await listDocuments('users', { id: user.id })).toEqual([]);
  });

  test('a pending operator’s Home changes by itself on approval', async () => {
    const operator = await createOperator({ status: 'pending' });
    const admin = await createAdmin();
    await renderApp({ user: operator });
    await screen.findByText('Waiting for approval');

    await admin.run('setOperatorStatus', { operatorId: operator.id, status: 'approved' });

    expect(await screen.findByText('Your account is approved')).toBeOnTheScreen();
    await waitUntilTextGone('Waiting for approval');
  });
});

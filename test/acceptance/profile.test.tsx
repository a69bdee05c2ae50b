import { getTrustedContactId, limits } from '@farelane/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { getDeviceId } from '../../frontend/src/store/deviceStore';
import { TEST_CARDS } from '../fakes/testCards';
import { createOperator, createRider } from '../support/actors/actors';
import { createBooking } from '../support/actors/bookings';
import { listDocuments, readDocument, writeDocument } from '../support/actors/database';
import { fillField, waitUntilTextGone } from '../support/app/screenSteps';
import { renderApp } from '../support/app/renderApp';
import { pressButton } from '../support/app/riderSteps';

async function openRiderProfile(rider) {
  const app = await renderApp({ user: rider });
  await pressButton('Profile');
  return app;
}

async function openOperatorProfile(operator) {
  await renderApp({ user: operator });
  await pressButton('Menu');
  // The drawer reveals itself through animated props, which the test renderer does not apply.
  fireEvent.press(screen.getByLabelText('Profile', { includeHiddenElements: true }));
}

function writeContact(riderId, slot, name) {
  const id = getTrustedContactId(riderId, slot);
  return writeDocument(`contacts/${id}`, { id, riderId, name, phone: `+91910000001${slot}` });
}

const getStoredText = ({ storage }) => [...storage.items.values()].join();

describe('personal details', () => {
  test('a saved name shows on Profile', async () => {
    await openRiderProfile(await createRider());
    await pressButton(/^Edit name and phone/);
    await fillField('Full name', '<b>Ravi</b>');

    await pressButton('Save');

    expect(await screen.findByText('<b>Ravi</b>')).toBeOnTheScreen();
  });

  test('saving is disabled offline', async () => {
    const app = await openRiderProfile(await createRider());
    await pressButton(/^Edit name and phone/);

    await app.setAirplaneMode(true);

    expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('trusted contacts', () => {
  async function addContact(name, phone) {
    await pressButton(/^Trusted contacts/);
    await pressButton('Add contact');
    await fillField('Name', name);
    await fillField('Mobile number', phone);
    await pressButton('Save contact');
  }

  test('a new contact takes the free slot and replaces nobody', async () => {
    const rider = await createRider();
    await writeContact(rider.id, 1, 'Amma');
    await openRiderProfile(rider);

    await addContact('ಆಶಾ', '091000 00055');

    await waitUntilTextGone('New contact');
    expect(await listDocuments('contacts', { riderId: rider.id })).toMatchObject([
      { name: 'ಆಶಾ', phone: '+919100000055' },
      { name: 'Amma' },
    ]);
  });

  test('a number that another contact has is refused', async () => {
    const rider = await createRider();
    await writeContact(rider.id, 0, 'Amma');
    await openRiderProfile(rider);

    await addContact('Mother', '9100000010');

    expect(await screen.findByText('Amma already has this number')).toBeOnTheScreen();
  });

  test('a full list offers Add contact only after a removal', async () => {
    const rider = await createRider();
    for (let slot = 0; slot < limits.maxTrustedContacts; slot += 1) {
      await writeContact(rider.id, slot, `Friend ${slot}`);
    }
    await openRiderProfile(rider);
    await pressButton(/^Trusted contacts/);
    await screen.findByText('5 of 5 contacts');
    expect(screen.queryByRole('button', { name: 'Add contact' })).toBeNull();

    await pressButton('Remove Friend 2');
    await pressButton('Remove contact');

    await waitUntilTextGone('Remove this contact?');
    expect(screen.getByRole('button', { name: 'Add contact' })).toBeOnTheScreen();
  });
});

describe('business profile', () => {
  test('a new refund policy is saved without a new approval', async () => {
    const operator = await createOperator();
    await openOperatorProfile(operator);
    await pressButton(/^Business profile/);
    await pressButton('Increase refund');
    await screen.findByText('55%');

    await pressButton('Save');

    await screen.findByText('Your business profile is saved');
    expect(await readDocument(`operatorProfiles/${operator.id}`)).toMatchObject({
      status: 'approved',
      lateRefundPercent: 55,
    });
  });

  test('a new licence returns the operator to pending only after a warning', async () => {
    const operator = await createOperator();
    const readStatus = async () => (await readDocument(`operatorProfiles/${operator.id}`)).status;
    await openOperatorProfile(operator);
    await pressButton(/^Business profile/);
    await fillField('Licence number', 'KA-TO-2027-0001');

    await pressButton('Save');
    await screen.findByText('This needs approval again');
    expect(await readStatus()).toBe('approved');

    await pressButton('Save and wait for approval');
    await screen.findByText('Your business profile is saved');
    expect(await readStatus()).toBe('pending');
  });
});

describe('sign out', () => {
  test('clears drafts and cached documents from the phone', async () => {
    const rider = await createRider();
    const { adapters } = await openRiderProfile(rider);
    await pressButton(/^Edit name and phone/);
    await fillField('Full name', 'Unsaved Name');
    await pressButton('Back');
    expect(getStoredText(adapters)).toMatch(/(?=.*Unsaved Name)(?=.*Ananya Rao)/);

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    await screen.findByLabelText('Phone number or email');
    expect(getStoredText(adapters)).not.toMatch(new RegExp(`Unsaved Name|Ananya Rao|${rider.id}`));
  });

  test('warns an operator whose phone is tracking a trip', async () => {
    const { operator, tripId } = await createBooking('paid');
    await openOperatorProfile(operator);
    await operator.run('startPickup', { tripId, deviceId: getDeviceId() });

    await pressButton('Sign out');

    expect(await screen.findByText('This phone is running a trip')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  async function confirmDeletion() {
    await pressButton('Delete account');
    await pressButton('Delete my account');
    await pressButton('Delete for good');
  }

  test('empties the personal fields and returns to Welcome', async () => {
    const rider = await createRider();
    await openRiderProfile(rider);

    await confirmDeletion();

    await screen.findByLabelText('Phone number or email');
    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
    expect(await readDocument(`users/${rider.id}`)).toMatchObject({ name: '', phone: '' });
  });

  test('is disabled while a trip is unfinished', async () => {
    const { rider } = await createBooking('paid');
    await openRiderProfile(rider);

    await pressButton('Delete account');

    await screen.findByText('You have an unfinished trip');
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('shows the server’s reason while a charge is unresolved', async () => {
    const { rider, tripId } = await createBooking('accepted');
    const payment = rider.run('payTrip', { tripId, cardToken: TEST_CARDS.timeout.token });
    await expect(payment).rejects.toMatchObject({ details: { reason: 'paymentTimedOut' } });
    await rider.run('cancelTripAsRider', {
      tripId,
      cause: 'changeOfPlans',
      expectedRefundAmount: 0,
    });
    await openRiderProfile(rider);

    await confirmDeletion();

    expect(await screen.findByText(/A payment or refund is still being settled/)).toBeOnTheScreen();
  });
});

describe('error boundary', () => {
  afterEach(() => jest.restoreAllMocks());

  test('Retry recovers from a corrupt cached document', async () => {
    const rider = await createRider();
    const { adapters } = await renderApp({ user: rider });
    await screen.findByText(/, Ananya$/);
    const storedItems = new Map(adapters.storage.items);
    const snapshots = storedItems.get('farelane.snapshots');
    storedItems.set('farelane.snapshots', snapshots.replace('"Ananya Rao"', '42'));
    // React logs the error that the boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    await renderApp({ storedItems });
    await screen.findByText('Something went wrong');

    await pressButton('Retry');

    expect(await screen.findByText(/, Ananya$/)).toBeOnTheScreen();
  });
});

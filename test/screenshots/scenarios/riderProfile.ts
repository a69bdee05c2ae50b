import { getTrustedContactId } from '@farelane/domain';

import { createRider } from '../../support/actors/actors';
import { writeDocument } from '../../support/actors/database';
import type { Scenario } from '../scenario';

const CONTACT_NAMES = [
  'Amma',
  'ಆಶಾ ಶೆಟ್ಟಿ',
  'Maria D’Souza',
  'Venkatanarasimharajuvaripeta Srinivasa Raghavendra Chowdhary',
  'Ravi',
];

export const scenario: Scenario = async ({ openApp, capture }) => {
  const rider = await createRider();
  const page = await openApp({ user: rider });
  const pressButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).click();

  await pressButton('Profile');
  await capture(page, 'profile');

  await pressButton(/Edit name and phone/);
  await capture(page, 'edit');
  await pressButton('Back');

  await pressButton(/^Trusted contacts/);
  await page.getByText('No trusted contacts yet').waitFor();
  await capture(page, 'contacts-empty');

  await pressButton('Add contact');
  await page.getByLabel('Mobile number').fill('91000');
  await pressButton('Save contact');
  await capture(page, 'contact-invalid');
  await pressButton('Close');

  for (const [slot, name] of CONTACT_NAMES.entries()) {
    const id = getTrustedContactId(rider.id, slot);
    const phone = `+91910000001${slot}`;
    await writeDocument(`contacts/${id}`, { id, riderId: rider.id, name, phone });
  }
  await page.getByText('Your list is full').waitFor();
  await capture(page, 'contacts-full');

  await pressButton('Remove Amma');
  await capture(page, 'contact-remove');
  await pressButton('Keep contact');
  await pressButton('Back');

  await pressButton('About Farelane');
  await capture(page, 'about');
  await pressButton('Back');

  await pressButton('Delete account');
  await capture(page, 'delete');
  await pressButton('Delete my account');
  await capture(page, 'delete-confirmation');
};

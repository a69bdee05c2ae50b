import {
  DAY_MS,
  type FleetCar,
  type FleetDriver,
  getFleetCarId,
  getTrustedContactId,
  type SavedPlace,
} from '@farelane/domain';

import { getSignInIdentities } from '../../backend/src/repositories/signInRecords';
import { setAdminClaim } from '../../backend/src/services/admin/setAdminClaim';
import { hashIdentifier } from '../../backend/src/services/auth/signInHashes';
import type { ServiceContext } from '../../backend/src/services/context';
import { DEVELOPMENT_SIGN_IN_SECRET } from '../runner/functionsSettings';
import {
  ADMIN,
  APPROVED_OPERATORS,
  NEW_RIDER,
  PENDING_OPERATOR,
  RETURNING_RIDER,
  type SeedOperator,
  SIMULATED_OPERATORS,
  SIMULATED_RIDER,
} from './accounts';
import { createCommandRunner } from './commandRunner';
import { HOME, seedPastTrips } from './seedPastTrips';

async function createLogin(
  { auth, firestore }: ServiceContext,
  { id, email }: { id: string; email?: string },
) {
  await auth.createUser({ uid: id });
  if (email) {
    await getSignInIdentities(firestore)
      .doc(hashIdentifier(DEVELOPMENT_SIGN_IN_SECRET, email))
      .set({ userId: id });
  }
}

async function seedFleet(
  { firestore }: ServiceContext,
  { id, car, driverName, profile }: SeedOperator,
) {
  const fleetCar: FleetCar = { ...car, id: getFleetCarId(car.plate) };
  const driver: FleetDriver = { id: 'owner', name: driverName, phone: profile.phone };
  await firestore.doc(`users/${id}/cars/${fleetCar.id}`).set(fleetCar);
  await firestore.doc(`users/${id}/drivers/${driver.id}`).set(driver);
}

async function seedRiderShortcuts({ firestore, collections }: ServiceContext, riderId: string) {
  const home: SavedPlace = {
    id: '0',
    kind: 'home',
    name: 'Home',
    place: { ...HOME, address: '12, 5th Cross Road' },
  };
  await firestore.doc(`users/${riderId}/savedPlaces/${home.id}`).set(home);
  const contactId = getTrustedContactId(riderId, 0);
  await collections.contacts
    .doc(contactId)
    .set({ id: contactId, riderId, name: 'Amma', phone: '+919100000012' });
}

/** Fills an empty database, and leaves any other as it is. */
export async function seedDatabase(context: ServiceContext): Promise<void> {
  if (!(await context.collections.users.limit(1).get()).empty) return;

  const createdAt = context.getNow() - 60 * DAY_MS;
  const approvedOperators = [...APPROVED_OPERATORS, ...SIMULATED_OPERATORS];
  await createLogin(context, ADMIN);
  await setAdminClaim(context, { account: ADMIN.id, isAdmin: true, signInSecret: undefined });
  for (const account of [
    NEW_RIDER,
    RETURNING_RIDER,
    SIMULATED_RIDER,
    PENDING_OPERATOR,
    ...approvedOperators,
  ]) {
    await createLogin(context, account);
    await createCommandRunner(context, account.id, createdAt)('createProfile', account.profile);
  }
  const runAsAdmin = createCommandRunner(context, ADMIN.id, createdAt);
  for (const operator of approvedOperators) {
    await runAsAdmin('setOperatorStatus', { operatorId: operator.id, status: 'approved' });
    await seedFleet(context, operator);
  }
  await seedRiderShortcuts(context, RETURNING_RIDER.id);
  await seedPastTrips(context);

  // The seeded history is not news.
  const notifications = await context.collections.notifications.get();
  await Promise.all(notifications.docs.map(({ ref }) => ref.update({ read: true })));
}

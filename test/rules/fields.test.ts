import { carTypes, limits, parsePlate } from '@farelane/domain';
import { deleteField, doc, setDoc, updateDoc, writeBatch } from 'firebase/firestore';

import { KORAMANGALA } from '../support/builders/samples';
import {
  type Caller,
  expectAllowed,
  expectDenied,
  setUpRulesEnvironment,
} from './support/rulesEnvironment';
import { buildCar, buildContact, buildDriver, buildSavedPlace } from './support/seedDocuments';

type FieldCase = [title: string, changes: object];

const { getFirestore, storeDocuments } = setUpRulesEnvironment();

const setDocument = (caller: Caller, path: string, data: object) =>
  setDoc(doc(getFirestore(caller), path), data);

/** Declares a test for each of the changes to the seeded document at `path`. */
function testUpdates(caller: Caller, path: string, valid: FieldCase[], invalid: FieldCase[]) {
  const applyChanges = (changes: object) => updateDoc(doc(getFirestore(caller), path), changes);
  test.each(valid)('accepts %s', (_title, changes) => expectAllowed(applyChanges(changes)));
  test.each([...invalid, ['an unknown field', { isVerified: true }]] satisfies FieldCase[])(
    'refuses %s',
    (_title, changes) => expectDenied(applyChanges(changes)),
  );
}

const getValidNames = (field: string): FieldCase[] => [
  [`a ${field} at the length limit`, { [field]: 'a'.repeat(limits.maxNameLength) }],
  [`a Kannada ${field} at the length limit`, { [field]: 'ಆ'.repeat(limits.maxNameLength) }],
  [`a ${field} with markup`, { [field]: "<b>D'Souza</b>" }],
];

const getInvalidNames = (field: string): FieldCase[] => [
  [`a ${field} over the length limit`, { [field]: 'a'.repeat(limits.maxNameLength + 1) }],
  [`a blank ${field}`, { [field]: '  ' }],
  [`a numeric ${field}`, { [field]: 7 }],
  [`a missing ${field}`, { [field]: deleteField() }],
];

const validPersons: FieldCase[] = [
  ...getValidNames('name'),
  ['a foreign phone number', { phone: '+447400123456' }],
];

const invalidPersons: FieldCase[] = [
  ...getInvalidNames('name'),
  ['a phone number without a country code', { phone: '9100000001' }],
  ['a phone number with spaces', { phone: '+91 91000 00001' }],
  ['a phone number of 16 digits', { phone: '+9191000000011234' }],
  ['a missing phone number', { phone: deleteField() }],
];

const changedId: FieldCase = ['a changed id', { id: 'other' }];

describe('user', () => {
  testUpdates('rider', 'users/rider', validPersons, [
    ...invalidPersons,
    changedId,
    ['a changed role', { role: 'operator' }],
    ['a changed authSubject', { authSubject: 'admin' }],
    ['a changed createdAt', { createdAt: 0 }],
    ['a changed deletedAt', { deletedAt: 1 }],
  ]);
});

describe('trusted contact', () => {
  const setSlot = (slot: number) =>
    setDocument('rider', `contacts/rider_${slot}`, buildContact('rider', slot));

  testUpdates('rider', 'contacts/rider_0', validPersons, [
    ...invalidPersons,
    changedId,
    ["another rider's riderId", { riderId: 'otherRider' }],
  ]);

  test('accepts the last slot', () => expectAllowed(setSlot(limits.maxTrustedContacts - 1)));

  test('refuses a slot past the limit', () => expectDenied(setSlot(limits.maxTrustedContacts)));

  test("refuses another rider's slot", () =>
    expectDenied(
      setDocument('rider', 'contacts/otherRider_1', {
        ...buildContact('otherRider', 1),
        riderId: 'rider',
      }),
    ));
});

describe('saved place', () => {
  const setSlot = (slot: number) =>
    setDocument('rider', `users/rider/savedPlaces/${slot}`, buildSavedPlace(String(slot)));

  testUpdates(
    'rider',
    'users/rider/savedPlaces/0',
    [
      ...getValidNames('name'),
      ...getValidNames('place.label'),
      ['the kind work', { kind: 'work' }],
      ['the kind other', { kind: 'other' }],
      ['a null address', { 'place.address': null }],
      ['an address at the length limit', { 'place.address': 'a'.repeat(limits.maxAddressLength) }],
      ['coordinates at their limits', { 'place.lat': -90, 'place.lng': 180 }],
    ],
    [
      ...getInvalidNames('name'),
      ...getInvalidNames('place.label'),
      changedId,
      ['an unknown kind', { kind: 'gym' }],
      ['a longer address', { 'place.address': 'a'.repeat(limits.maxAddressLength + 1) }],
      ['a latitude over 90', { 'place.lat': 90.1 }],
      ['a longitude under -180', { 'place.lng': -180.1 }],
      ['a latitude of NaN', { 'place.lat': NaN }],
      ['a place that is text', { place: 'Koramangala' }],
      ['an unknown field in the place', { place: { ...KORAMANGALA, floor: 2 } }],
    ],
  );

  test('accepts the last slot', () => expectAllowed(setSlot(limits.maxSavedPlaces - 1)));

  test('refuses a slot past the limit', () => expectDenied(setSlot(limits.maxSavedPlaces)));
});

describe('car', () => {
  function setCar(plate: string) {
    const car = buildCar(plate);
    return setDocument('winningOperator', `users/winningOperator/cars/${car.id}`, car);
  }

  testUpdates(
    'winningOperator',
    'users/winningOperator/cars/KA01AB1234',
    [
      ...getValidNames('carModel'),
      ...carTypes.map((carType): FieldCase => [`the type ${carType}`, { carType }]),
    ],
    [
      ...getInvalidNames('carModel'),
      changedId,
      ['an unknown type', { carType: 'bus' }],
      ['a plate that differs from the id', { plate: 'KA 01 AB 9999' }],
    ],
  );

  test.each(['ka5m42', 'dl 1 caa 1111', 'KA011234', '22bh1234aa'])(
    'accepts the plate that parsePlate makes of %s',
    (text) => expectAllowed(setCar(parsePlate(text) ?? '')),
  );

  test('refuses a plate that is not in display form', () => expectDenied(setCar('ka01ab1234')));
});

describe('driver', () => {
  testUpdates('winningOperator', 'users/winningOperator/drivers/driver', validPersons, [
    ...invalidPersons,
    changedId,
  ]);

  test('refuses an id of more than 128 characters', () => {
    const driver = buildDriver('a'.repeat(129));
    const path = `users/winningOperator/drivers/${driver.id}`;

    return expectDenied(setDocument('winningOperator', path, driver));
  });
});

describe('notification', () => {
  testUpdates(
    'rider',
    'notifications/rider',
    [['read as true', { read: true }]],
    [
      ['read as text', { read: 'yes' }],
      ['a changed userId', { read: true, userId: 'otherRider' }],
      ['a changed kind', { kind: 'quoteAccepted' }],
    ],
  );

  test('accepts 200 read flags in one batch', async () => {
    const paths = Array.from({ length: 200 }, (_, index) => `notifications/${index}`);
    await storeDocuments(
      Object.fromEntries(paths.map((path) => [path, { userId: 'rider', read: false }])),
    );
    const batch = writeBatch(getFirestore('rider'));
    for (const path of paths) batch.update(doc(getFirestore('rider'), path), { read: true });

    await expectAllowed(batch.commit());
  });
});

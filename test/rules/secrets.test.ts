import {
  collection,
  collectionGroup,
  doc,
  type FirestoreError,
  getDocFromServer,
  getDocsFromServer,
  query,
  where,
} from 'firebase/firestore';

import { type Caller, expectDenied, setUpRulesEnvironment } from './support/rulesEnvironment';
import {
  LOSING_PRICE,
  PICKUP_CODE,
  seedDocuments,
  SHARE_TOKEN,
  WINNING_PRICE,
} from './support/seedDocuments';

const { getFirestore } = setUpRulesEnvironment();

const documentPaths = Object.keys(seedDocuments);
const collectionPaths = [...new Set(documentPaths.map((path) => path.replace(/\/[^/]+$/, '')))];

const listValues = (value: unknown): unknown[] =>
  value !== null && typeof value === 'object' ? Object.values(value).flatMap(listValues) : [value];

function ignoreDenial(error: FirestoreError) {
  if (error.code !== 'permission-denied') throw error;
  return [];
}

/** Each field value that `caller` gets from every document, collection and collection group. */
async function readEverything(caller: Caller): Promise<unknown[]> {
  const firestore = getFirestore(caller);
  const filterSets = [
    [],
    [where('operatorId', '==', caller)],
    [where('riderId', '==', 'rider')],
    [where('status', '==', 'open')],
  ];
  const queries = collectionPaths
    .flatMap((path) => [
      collection(firestore, path),
      collectionGroup(firestore, path.replace(/^.*\//, '')),
    ])
    .flatMap((source) => filterSets.map((filters) => query(source, ...filters)));

  const results = [];
  for (const path of documentPaths) {
    const read = getDocFromServer(doc(firestore, path));
    results.push(await read.then((snapshot) => snapshot.data(), ignoreDenial));
  }
  for (const documentsQuery of queries) {
    const read = getDocsFromServer(documentsQuery);
    results.push(await read.then(({ docs }) => docs.map((item) => item.data()), ignoreDenial));
  }
  return listValues(results);
}

const secrets = [PICKUP_CODE, SHARE_TOKEN, WINNING_PRICE, LOSING_PRICE];

test.each<[Caller, unknown[]]>([
  ['rider', secrets],
  ['winningOperator', [WINNING_PRICE]],
  ['losingOperator', [LOSING_PRICE]],
  ['pendingOperator', []],
  ['admin', [WINNING_PRICE]],
])(
  'of the code, the token and both prices, %s can read only %j',
  async (caller, expectedSecrets) => {
    const readableValues = await readEverything(caller);

    expect(secrets.filter((secret) => readableValues.includes(secret))).toEqual(expectedSecrets);
  },
);

test("an operator cannot narrow down a rival's price with a filter", async () => {
  const quotes = collection(getFirestore('losingOperator'), 'requests/booked/quotes');

  await expectDenied(getDocsFromServer(query(quotes, where('price', '<', LOSING_PRICE))));
});

test('an operator cannot test a pickup code with a filter', async () => {
  const documents = collection(getFirestore('winningOperator'), 'trips/trip/private');

  await expectDenied(getDocsFromServer(query(documents, where('pickupCode', '==', PICKUP_CODE))));
});

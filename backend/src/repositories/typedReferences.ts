import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  FirestoreDataConverter,
  Query,
} from 'firebase-admin/firestore';

// Only the server and the rules' allow-lists write documents, so reads are typed, not validated.
function createConverter<Model extends DocumentData>(): FirestoreDataConverter<Model, Model> {
  return {
    toFirestore: (model: Model) => model,
    fromFirestore: (snapshot) => snapshot.data() as Model,
  } as FirestoreDataConverter<Model, Model>;
}

export const getCollection = <Model extends DocumentData>(
  firestore: Firestore,
  path: string,
): CollectionReference<Model, Model> =>
  firestore.collection(path).withConverter(createConverter<Model>());

export const getDocument = <Model extends DocumentData>(
  firestore: Firestore,
  path: string,
): DocumentReference<Model, Model> => firestore.doc(path).withConverter(createConverter<Model>());

export const getCollectionGroup = <Model extends DocumentData>(
  firestore: Firestore,
  collectionId: string,
): Query<Model, Model> =>
  firestore.collectionGroup(collectionId).withConverter(createConverter<Model>());

type ModelsOf<References extends readonly DocumentReference<unknown>[]> = {
  [Index in keyof References]: References[Index] extends DocumentReference<infer Model>
    ? Model | undefined
    : never;
};

/** A transaction, or Firestore itself for a read without locks. */
interface DocumentReader {
  getAll(...references: object[]): Promise<DocumentSnapshot<unknown>[]>;
}

/** Reads documents of different types in one round trip. A missing one is undefined. */
export async function readDocuments<const References extends readonly DocumentReference<unknown>[]>(
  reader: DocumentReader,
  ...references: References
): Promise<ModelsOf<References>> {
  const snapshots = await reader.getAll(...references);
  return snapshots.map((snapshot) => snapshot.data()) as ModelsOf<References>;
}

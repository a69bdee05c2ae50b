import type { CollectionReference, DocumentData, Firestore } from 'firebase-admin/firestore';

async function dumpCollection(collection: CollectionReference): Promise<[string, DocumentData][]> {
  // `listDocuments` also finds deleted documents that still have subcollections.
  const references = await collection.listDocuments();
  const entryGroups = await Promise.all(
    references.map(async (reference) => {
      const [snapshot, children] = await Promise.all([
        reference.get(),
        reference.listCollections(),
      ]);
      const entries = (await Promise.all(children.map(dumpCollection))).flat();
      const data = snapshot.data();
      if (data) entries.push([reference.path, data]);
      return entries;
    }),
  );
  return entryGroups.flat();
}

/** Every document of the database, by path. */
export async function dumpDatabase(firestore: Firestore): Promise<Record<string, DocumentData>> {
  const collections = await firestore.listCollections();
  return Object.fromEntries((await Promise.all(collections.map(dumpCollection))).flat());
}

/** Those of `texts` that occur in any path or field of the database. */
export async function findStoredTexts(firestore: Firestore, texts: string[]): Promise<string[]> {
  const content = JSON.stringify(await dumpDatabase(firestore));
  return texts.filter((text) => content.includes(text));
}

import type {
  DocumentData,
  Query,
  QueryDocumentSnapshot,
  WriteBatch,
} from 'firebase-admin/firestore';

const PAGE_SIZE = 100;

/** Yields every match of `query` in pages. The caller may change or delete what it receives. */
export async function* readPages<Model extends DocumentData>(
  query: Query<Model, Model>,
): AsyncGenerator<QueryDocumentSnapshot<Model, Model>[]> {
  const firstPageQuery = query.limit(PAGE_SIZE);
  let pageQuery = firstPageQuery;
  while (true) {
    const { docs } = await pageQuery.get();
    if (docs.length > 0) yield docs;
    if (docs.length < PAGE_SIZE) return;
    pageQuery = firstPageQuery.startAfter(docs.at(-1));
  }
}

/** Commits one batch for each page of `query`, with the writes that `addWrites` adds for each match. */
export async function writeInPages<Model extends DocumentData>(
  query: Query<Model, Model>,
  addWrites: (batch: WriteBatch, snapshot: QueryDocumentSnapshot<Model, Model>) => unknown,
): Promise<void> {
  for await (const page of readPages(query)) {
    const batch = query.firestore.batch();
    for (const snapshot of page) addWrites(batch, snapshot);
    await batch.commit();
  }
}

export const deleteInPages = <Model extends DocumentData>(
  query: Query<Model, Model>,
): Promise<void> => writeInPages(query, (batch, { ref }) => batch.delete(ref));

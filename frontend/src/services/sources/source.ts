import {
  collection,
  collectionGroup,
  doc,
  type Firestore,
  onSnapshot,
  query,
  type QueryConstraint,
  type Query,
} from 'firebase/firestore';

export interface SourceObserver<Data> {
  onData: (data: Data) => void;
  /** Whether the listener is in sync with the server. A lost network raises no error, only this. */
  onSyncChange: (isSynced: boolean) => void;
  /** The listener delivers nothing more after an error. */
  onError: (error: unknown) => void;
}

interface SourceOptions {
  /** Keeps the last value on the phone, so that it is readable after a restart without signal. */
  isPersisted?: boolean;
}

/** A live document or list. Sources with equal keys share one listener. */
export interface Source<Data> extends SourceOptions {
  key: string;
  subscribe: (firestore: Firestore, observer: SourceObserver<Data>) => () => void;
}

const listenOptions = { includeMetadataChanges: true };

/** The data is null when the document does not exist. */
export function createDocumentSource<Model>(
  path: string,
  options?: SourceOptions,
): Source<Model | null> {
  return {
    ...options,
    key: path,
    subscribe: (firestore, { onData, onSyncChange, onError }) =>
      onSnapshot(
        doc(firestore, path),
        listenOptions,
        (snapshot) => {
          const isSynced = !snapshot.metadata.fromCache;
          // A document that the cache lacks may well exist.
          if (isSynced || snapshot.exists()) onData((snapshot.data() ?? null) as Model | null);
          onSyncChange(isSynced);
        },
        onError,
      ),
  };
}

function subscribeToQuery<Model>(
  listQuery: Query,
  { onData, onSyncChange, onError }: SourceObserver<Model[]>,
) {
  const modelByPath = new Map<string, Model>();
  let hasSynced = false;
  return onSnapshot(
    listQuery,
    listenOptions,
    (snapshot) => {
      // An unchanged document keeps its object, so that its memoised row does not render again.
      const changes = snapshot.docChanges();
      for (const { type, doc: document } of changes) {
        if (type === 'removed') modelByPath.delete(document.ref.path);
        else modelByPath.set(document.ref.path, document.data() as Model);
      }
      const isSynced = !snapshot.metadata.fromCache;
      // Until the server has answered, a cached result is only a part of the list.
      if (hasSynced ? changes.length > 0 : isSynced) {
        hasSynced = true;
        onData(snapshot.docs.flatMap((document) => modelByPath.get(document.ref.path) ?? []));
      }
      onSyncChange(isSynced);
    },
    onError,
  );
}

interface ListOptions extends SourceOptions {
  /** Must differ whenever the constraints do. */
  key: string;
  /** A collection path, or a collection id with `isGroup`. */
  path: string;
  isGroup?: boolean;
  constraints: QueryConstraint[];
}

export function createListSource<Model>({
  key,
  path,
  isGroup,
  constraints,
  isPersisted,
}: ListOptions): Source<Model[]> {
  return {
    key,
    isPersisted,
    subscribe: (firestore, observer) => {
      const documents = isGroup ? collectionGroup(firestore, path) : collection(firestore, path);
      return subscribeToQuery(query(documents, ...constraints), observer);
    },
  };
}

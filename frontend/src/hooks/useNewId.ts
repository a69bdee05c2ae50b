import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** The id of the document that this component's command creates. A retry reuses it, and so creates one. */
export function useNewId(): string {
  const [id] = useState(() => randomUUID());
  return id;
}

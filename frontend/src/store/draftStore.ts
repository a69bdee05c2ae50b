import { z } from 'zod';

import { createPersistedStore } from './persistedStore';

const MAX_DRAFT_COUNT = 50;

const useDraftStore = createPersistedStore<{ drafts: [string, unknown][] }>({
  name: 'drafts',
  scope: 'account',
  schema: z.object({ drafts: z.array(z.tuple([z.string(), z.unknown()])) }),
  initialState: { drafts: [] },
});

const getOtherDrafts = (key: string) =>
  useDraftStore.getState().drafts.filter(([draftKey]) => draftKey !== key);

/** Undefined if there is no draft, or if it does not match `schema`. */
export function readDraft<Values>(key: string, schema: z.ZodType<Values>): Values | undefined {
  const [, values] = useDraftStore.getState().drafts.find(([draftKey]) => draftKey === key) ?? [];
  return schema.safeParse(values).data;
}

export function saveDraft(key: string, values: unknown): void {
  const draft: [string, unknown] = [key, values];
  useDraftStore.setState({ drafts: [...getOtherDrafts(key), draft].slice(-MAX_DRAFT_COUNT) });
}

export function clearDraft(key: string): void {
  useDraftStore.setState({ drafts: getOtherDrafts(key) });
}

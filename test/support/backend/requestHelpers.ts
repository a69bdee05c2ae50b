import type { CommandInput } from '@farelane/domain';

import { buildRequestInput } from '../builders/inputs';
import type { TestBackend } from './openTestBackend';
import type { TestUser } from './testUsers';

/** Posts the sample request, and returns its id. */
export async function postRequest(
  backend: TestBackend,
  rider: TestUser,
  overrides: Partial<CommandInput<'createRequest'>> = {},
): Promise<string> {
  const input = buildRequestInput(backend.clock.now, overrides);
  return (await rider.run('createRequest', input)).requestId;
}

export const readRequest = async (backend: TestBackend, requestId: string) =>
  (await backend.collections.requests.doc(requestId).get()).data();

export const readQuote = async (backend: TestBackend, requestId: string, operator: TestUser) =>
  (await backend.collections.getQuotes(requestId).doc(operator.id).get()).data();

export async function listDeclines(backend: TestBackend, requestId: string) {
  const { docs } = await backend.collections.getDeclines(requestId).get();
  return docs.map((snapshot) => snapshot.data());
}

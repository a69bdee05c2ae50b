import * as logger from 'firebase-functions/logger';

import { assertIndexesDeclared } from '../emulators/indexUsage';
import { openTestBackend, type TestBackend } from './openTestBackend';

export type { TestBackend } from './openTestBackend';
export type { TestUser } from './testUsers';

const openBackends: TestBackend[] = [];

// The logger binds the console when it loads, so a spy on the console would miss it.
beforeAll(() => {
  for (const level of ['info', 'warn', 'error'] as const) {
    jest.spyOn(logger, level).mockImplementation();
  }
});

afterAll(async () => {
  await Promise.all(openBackends.map((backend) => backend.close()));
  for (const { projectId } of openBackends) await assertIndexesDeclared(projectId);
});

/** An empty, isolated backend that logs nothing and closes after the test file's last test. */
export function createTestBackend(): TestBackend {
  const backend = openTestBackend();
  openBackends.push(backend);
  return backend;
}

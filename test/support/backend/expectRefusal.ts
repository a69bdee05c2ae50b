import type { ErrorDetails, ErrorReason } from '@farelane/domain';

/** Asserts that `call` rejects with a `CommandError` of this reason and, if given, these details. */
export async function expectRefusal(
  call: Promise<unknown>,
  reason: ErrorReason,
  details: Omit<ErrorDetails, 'reason'> = {},
): Promise<void> {
  await expect(call).rejects.toMatchObject({ details: { reason, ...details } });
}

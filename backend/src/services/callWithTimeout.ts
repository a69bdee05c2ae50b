/** Rejects if the call has not settled within `timeoutMs`. The call itself is not cancelled. */
export async function callWithTimeout<Result>(
  performCall: () => Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`No reply within ${timeoutMs} ms`)), timeoutMs);
  });
  try {
    return await Promise.race([performCall(), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** A failure whose one-line message says what to do, so it is printed without a stack trace. */
export class SetupError extends Error {}

type Cleanup = () => unknown;

/** Collects the cleanup of everything that a script starts. */
export interface Lifecycle {
  onStop(cleanup: Cleanup): void;
  /** Runs the cleanups once, last registered first. */
  stop(): Promise<void>;
}

export function createLifecycle(): Lifecycle {
  const cleanups: Cleanup[] = [];
  let stopPromise: Promise<void> | undefined;

  async function runCleanups() {
    for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
      await Promise.resolve().then(cleanup).catch(console.error);
    }
  }

  return {
    onStop: (cleanup) => void cleanups.push(cleanup),
    stop: () => (stopPromise ??= runCleanups()),
  };
}

/**
 * Runs a command-line script and exits with the code that it returns. Whatever it registered is
 * stopped first, after an error or a signal too.
 */
export function runScript(main: (lifecycle: Lifecycle) => Promise<number | void>): void {
  const lifecycle = createLifecycle();
  let isExiting = false;

  async function stopAndExit(exitCode: number) {
    if (isExiting) return;
    isExiting = true;
    await lifecycle.stop();
    process.exit(exitCode);
  }

  function handleError(error: unknown) {
    if (!isExiting) console.error(error instanceof SetupError ? error.message : error);
    void stopAndExit(1);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void stopAndExit(130));
  }
  process.on('uncaughtException', handleError);
  main(lifecycle).then((exitCode) => stopAndExit(exitCode ?? 0), handleError);
}

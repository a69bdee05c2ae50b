import { accessSync, constants } from 'node:fs';
import path from 'node:path';

import { SetupError } from './lifecycle';

function isExecutable(filePath: string): boolean {
  try {
    accessSync(filePath, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

function findExecutable(name: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, name))
    .find(isExecutable);
}

export function assertEmulatorPrerequisites(): void {
  if (!findExecutable('firebase')) {
    throw new SetupError('The Firebase CLI is not on PATH. Run: npm install -g firebase-tools@14');
  }
  if (!findExecutable('java')) {
    throw new SetupError(
      'Java is not on PATH. Install JDK 17 or later for the Firestore emulator.',
    );
  }
}

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome'].map(findExecutable).find(Boolean);
  if (!executablePath || !isExecutable(executablePath)) {
    throw new SetupError('Chromium was not found. Install it, or set CHROMIUM_PATH to its path.');
  }
  return executablePath;
}

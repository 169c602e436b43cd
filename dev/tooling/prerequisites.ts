import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import which from 'which';
import { HOST } from '../addresses';

/** Its message is the one line that the person sees. */
export class SetupProblem extends Error {}

export const requirePrograms = (): void => {
  // Run and not just found: macOS has a `java` that only says Java is missing.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new SetupProblem(
      'Java is missing. The Firestore emulator needs Java 17.',
    );
  }
  if (!which.sync('firebase', { nothrow: true })) {
    throw new SetupProblem(
      'The Firebase CLI is missing. Get it with: npm install -g firebase-tools@14.27.0',
    );
  }
};

export const requireFreePort = (name: string, port: number): Promise<void> =>
  new Promise((resolve, reject) => {
    const probe = createServer()
      .once('error', () =>
        reject(
          new SetupProblem(
            `Port ${port} (${name}) is busy. Stop what is using it.`,
          ),
        ),
      )
      .listen(port, HOST, () => probe.close(() => resolve()));
  });

export const findChromium = (): string => {
  const path = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser']
    .map(name => name && which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!path) {
    throw new SetupProblem(
      'Chromium is missing. Put it on PATH, or set CHROMIUM_PATH.',
    );
  }
  return path;
};

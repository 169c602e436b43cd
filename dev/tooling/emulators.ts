import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { context } from 'esbuild';
import { prepareBundle } from '../../tools/functionsBundle';
import { PORTS, PROJECT_ID } from '../addresses';
import type { OnStop } from './command';
import { launchEmulators } from './firebaseCli';
import { requireFreePort, requirePrograms } from './prerequisites';

const EMULATORS = ['auth', 'firestore', 'functions'] as const;
const FOLDER = 'build/functions-dev';

export const EMULATOR_LOG = 'build/emulators.log';

/** Builds the dev functions and starts the three emulators on them. */
export const startEmulators = async (
  onStop: OnStop,
  { watch = false } = {},
): Promise<void> => {
  requirePrograms();
  for (const name of EMULATORS) {
    await requireFreePort(name, PORTS[name]);
  }
  const bundler = await context(
    await prepareBundle('dev/functions/index.ts', FOLDER),
  );
  onStop(() => bundler.dispose());
  await bundler.rebuild();
  if (watch) {
    await bundler.watch();
  }
  await writeFile(
    `${FOLDER}/.secret.local`,
    `KUNANG_SECRET=${randomBytes(32).toString('hex')}\n`,
  );
  await launchEmulators(
    {
      config: 'firebase.dev.json',
      project: PROJECT_ID,
      only: [...EMULATORS],
      logFile: EMULATOR_LOG,
    },
    onStop,
  );
};

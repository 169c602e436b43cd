import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { HOST } from '../../../dev/addresses';
import type { OnStop } from '../../../dev/tooling/command';
import { launchEmulators } from '../../../dev/tooling/firebaseCli';
import { settings } from '../../../domain/settings';
import { functions } from '../../../firebase.json';

const FOLDER = 'build/release-test';
const PORT = 5011;

export const RELEASE_BUNDLE = `${FOLDER}/functions/index.js`;
export const RELEASE_LOG = `${FOLDER}/emulator.log`;

const at = (port: number) => ({ host: HOST, port });

/**
 * Builds the release and serves it from a Functions emulator of its own, which
 * finds the running Auth and Firestore in the environment. Gives its address.
 */
export const startRelease = async (project: string, onStop: OnStop) => {
  execFileSync('npm', ['run', 'build:functions', '--', `${FOLDER}/functions`]);
  writeFileSync(
    `${FOLDER}/functions/.secret.local`,
    'KUNANG_SECRET=release-test\n',
  );
  const config = `${FOLDER}/firebase.json`;
  writeFileSync(
    config,
    JSON.stringify({
      functions: { source: 'functions', runtime: functions.runtime },
      emulators: {
        functions: at(PORT),
        hub: at(PORT + 1),
        logging: at(PORT + 2),
        eventarc: at(PORT + 3),
        tasks: at(PORT + 4),
        ui: { enabled: false },
      },
    }),
  );
  await launchEmulators(
    { config, project, only: ['functions'], logFile: RELEASE_LOG },
    onStop,
  );
  return `http://${HOST}:${PORT}/${project}/${settings.region}`;
};

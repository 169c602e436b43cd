import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import type { OnStop } from './command';
import { NO_METADATA_SERVER } from './environment';
import { SetupProblem } from './prerequisites';

/** A CLI configuration of our own, in which nothing is due to be fetched or reported. */
const offlineEnvironment = async (): Promise<NodeJS.ProcessEnv> => {
  const home = resolve('build/firebase-config');
  await mkdir(`${home}/configstore`, { recursive: true });
  await writeFile(
    `${home}/configstore/firebase-tools.json`,
    JSON.stringify({ motd: { fetched: Date.now() }, usage: false }),
  );
  return {
    ...process.env,
    ...NO_METADATA_SERVER,
    XDG_CONFIG_HOME: home,
    npm_config_offline: 'true',
    NO_UPDATE_NOTIFIER: '1',
    FUNCTIONS_EMULATOR_PARALLEL: '4',
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  };
};

interface Suite {
  config: string;
  project: string;
  only: string[];
  logFile: string;
}

/** Runs `firebase emulators:start`, and resolves once they answer. */
export const launchEmulators = async (
  { config, project, only, logFile }: Suite,
  onStop: OnStop,
): Promise<void> => {
  const cli = spawn(
    'firebase',
    [
      'emulators:start',
      '--config',
      config,
      '--project',
      project,
      '--only',
      only.join(),
    ],
    // In its own group, so that Ctrl-C reaches it once, from us: a second signal
    // makes it quit without stopping Java.
    {
      env: await offlineEnvironment(),
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
    },
  );
  const log = createWriteStream(logFile);
  cli.stdout.pipe(log, { end: false });
  cli.stderr.pipe(log, { end: false });

  const exited = once(cli, 'exit');
  const crash = () => {
    throw new SetupProblem(`The emulators stopped. See ${logFile}.`);
  };
  cli.once('exit', crash);
  onStop(() => {
    cli.off('exit', crash).kill('SIGINT');
    return exited;
  });
  await new Promise<void>((ready, reject) =>
    createInterface(cli.stdout).on('line', line => {
      if (line.includes('Failed to load function definition')) {
        reject(new SetupProblem(`The functions did not load. See ${logFile}.`));
      } else if (line.includes('All emulators ready')) {
        ready();
      }
    }),
  );
};

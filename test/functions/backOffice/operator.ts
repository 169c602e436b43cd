import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

export interface Outcome {
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

type Environment = Record<string, string>;

/** Someone with an address of their own who runs the commands against the emulators. */
export const newOperator = () => {
  const email = `${randomUUID()}@example.com`;
  const environment: Environment = {
    ...(parseEnv(readFileSync('dev/emulator.env', 'utf8')) as Environment),
    KUNANG_STAFF_EMAIL: email,
  };
  const run = (tool: string, words: string[], overrides: Environment = {}) =>
    new Promise<Outcome>(resolve => {
      const child = execFile(
        process.execPath,
        ['--require', 'tsx/cjs', `tools/${tool}.ts`, ...words],
        {
          env: { ...process.env, INIT_CWD: '.', ...environment, ...overrides },
        },
        (_, stdout, stderr) =>
          resolve({ exitCode: child.exitCode, stdout, stderr }),
      );
    });
  return { email, environment, run };
};

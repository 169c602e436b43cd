import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { runCommand, type OnStop } from '../dev/tooling/command';
import { startEmulators } from '../dev/tooling/emulators';
import { findChromium, SetupProblem } from '../dev/tooling/prerequisites';

const SUITES: Record<string, string[]> = {
  jest: ['jest', '--maxWorkers=3'],
  e2e: ['playwright', 'test', '--project=e2e'],
  screenshots: ['playwright', 'test', '--project=screenshots'],
};

const run = async (
  [program = '', ...args]: string[],
  onStop: OnStop,
): Promise<number> => {
  const child = spawn(program, args, { stdio: 'inherit' });
  onStop(() => child.kill());
  const [code] = await once(child, 'exit');
  return code ?? 1;
};

// `npm test` runs everything; `npm test -- jest signIn` runs part of one suite.
runCommand(async onStop => {
  const [only, ...args] = process.argv.slice(2);
  if (only && !(only in SUITES)) {
    throw new SetupProblem(
      `The suites are: ${Object.keys(SUITES).join(', ')}.`,
    );
  }
  findChromium();
  // In a run this short, Java's optimising compiler costs more than it gains.
  process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1';
  await startEmulators(onStop);
  let worst = 0;
  for (const name of only ? [only] : ['jest', 'e2e']) {
    worst = Math.max(worst, await run([...SUITES[name]!, ...args], onStop));
  }
  return worst;
});

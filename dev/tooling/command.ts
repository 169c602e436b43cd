import { SetupProblem } from './prerequisites';

type Cleanup = () => unknown;
export type OnStop = (cleanup: Cleanup) => void;

export const untilStopped = (): Promise<never> => new Promise(() => {});

/** Runs a command, and stops what it started however it ends: done, failed or Ctrl-C. */
export const runCommand = (
  main: (onStop: OnStop) => Promise<number | void>,
): void => {
  const cleanups: Cleanup[] = [];
  let stopping = false;
  const stop = async (exitCode: number) => {
    if (stopping) {
      return;
    }
    stopping = true;
    while (cleanups.length > 0) {
      await Promise.resolve().then(cleanups.pop()).catch(console.error);
    }
    process.exit(exitCode);
  };
  const fail = (error: unknown) => {
    if (!stopping) {
      console.error(error instanceof SetupProblem ? error.message : error);
    }
    return stop(1);
  };
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stop(130));
  }
  process.on('uncaughtException', fail);
  main(cleanup => cleanups.push(cleanup)).then(code => stop(code ?? 0), fail);
};

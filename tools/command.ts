import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

interface Command {
  help: string;
  flags?: string[];
  run(words: string[], flags: Record<string, unknown>): Promise<void>;
}

/** Control characters from a file or a subscriber must not drive the terminal. */
const printable = (text: string): string =>
  text.replace(
    /(?!\n)\p{Cc}/gu,
    control => `\\u${control.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

export const print = (text: string): void => console.log(printable(text));

export const misuse = (problem: string): Error =>
  new Error(`${problem} See --help.`);

export const setting = (
  name: string,
  environment: NodeJS.ProcessEnv = process.env,
): string => {
  const value = environment[name];
  if (!value) {
    throw misuse(`Set ${name} in the environment.`);
  }
  return value;
};

/** npm runs a script from the project's root, and keeps the caller's folder in INIT_CWD. */
export const readText = (path: string): Promise<string> =>
  readFile(resolve(process.env.INIT_CWD ?? '.', path), 'utf8').catch(
    (error: Error) => {
      throw new Error(`Cannot read ${path}: ${error.message}`);
    },
  );

/** A failure becomes one message and exit code 1. */
export const runTool = async ({
  help,
  flags = [],
  run,
}: Command): Promise<void> => {
  try {
    const { positionals, values } = parseArgs({
      strict: false,
      options: { help: { type: 'boolean', short: 'h' } },
    });
    if (values.help) {
      return print(help);
    }
    for (const [flag, value] of Object.entries(values)) {
      if (!flags.includes(flag)) {
        throw misuse(`There is no option --${flag}.`);
      }
      if (value !== true) {
        throw misuse(`--${flag} takes no value.`);
      }
    }
    await run(positionals, values);
  } catch (error) {
    console.error(printable((error as Error).message));
    process.exitCode = 1;
  }
};

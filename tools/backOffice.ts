import { backOfficeActions } from '../domain/actions/backOffice';
import {
  callBackOffice,
  CONNECTION_HELP,
  readConnection,
} from './backOfficeClient';
import { misuse, print, readText, runTool } from './command';

const ACTIONS = Object.keys(backOfficeActions);

const help = `Calls one back-office action and prints its reply as JSON.

Usage:
  npm run back-office -- ACTION ['JSON' | FILE.json]

Examples:
  npm run back-office -- saveCatalogue catalogue.json
  npm run back-office -- getSubscriber '{"phone": "081234567890"}'
  npm run -s back-office -- listTickets > tickets.json

Actions (docs/back-office.md has an example of each):
  ${ACTIONS.join('\n  ')}

${CONNECTION_HELP}`;

const readInput = async (source: string): Promise<unknown> => {
  const json = source.trimStart().startsWith('{')
    ? source
    : await readText(source);
  try {
    // Trimming also drops a byte-order mark.
    return JSON.parse(json.trim());
  } catch (error) {
    throw new Error(`The input is not JSON: ${(error as Error).message}`);
  }
};

runTool({
  help,
  run: async ([action, source = '{}', ...extra]) => {
    if (!action || !ACTIONS.includes(action)) {
      throw misuse(
        action ? `There is no action ${action}.` : 'Name an action.',
      );
    }
    if (extra.length > 0) {
      throw misuse('Give the input as one argument, in single quotes.');
    }
    const input = await readInput(source);
    const connection = readConnection();
    console.error(`${action} on ${connection.project}`);
    print(
      JSON.stringify(await callBackOffice(connection, action, input), null, 2),
    );
  },
});

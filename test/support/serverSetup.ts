import { takeUnindexedQueries, watchServerQueries } from './serverQueries';
import { closeWorlds } from './world';

// Keeps the output readable, and lets a test see exactly what would be logged.
jest.mock('firebase-functions/logger', () => ({
  __esModule: true,
  info: jest.fn(),
  warn: jest.fn(),
  error: jest.fn(),
}));

// Firestore and gRPC take a stack trace on every call, and Jest would source-map
// each one. Babel's `retainLines` keeps the line numbers true without that.
Error.stackTraceLimit = 10;
Error.prepareStackTrace = (error, frames) =>
  [error, ...frames].join('\n    at ');

jest.setTimeout(120_000);

beforeEach(() => jest.clearAllMocks());
afterAll(closeWorlds);

// The emulator answers any query; Firestore refuses one that has no index.
watchServerQueries();
afterEach(() => {
  const unindexed = takeUnindexedQueries().join('\n');
  if (unindexed) {
    throw new Error(`firestore.indexes.json has no index for:\n${unindexed}`);
  }
});

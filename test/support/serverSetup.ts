import { closeWorlds } from './world';

// Keeps the output readable, and lets a test see exactly what would be logged.
jest.mock('firebase-functions/logger', () => ({
  __esModule: true,
  info: jest.fn(),
  warn: jest.fn(),
  error: jest.fn(),
}));

jest.setTimeout(120_000);

beforeEach(() => jest.clearAllMocks());
afterAll(closeWorlds);

import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { setLogLevel } from 'firebase/firestore';
import { HOST, PORTS } from '../../dev/addresses';

export type Client = ReturnType<RulesTestContext['firestore']>;

export const OWNER = 'ani';

const TOKENS = {
  'the owner': { uid: OWNER, signInId: 'anis-phone' },
  'another subscriber': { uid: 'budi', signInId: 'budis-phone' },
  'someone signed out': null,
  'the owner, on a sign-in that has ended': { uid: OWNER, signInId: 'ended' },
  "the owner, on another's sign-in": { uid: OWNER, signInId: 'budis-phone' },
  'the owner, with a token that names no sign-in': { uid: OWNER },
  'a member of staff': { uid: 'citra', staff: true },
};

type Who = keyof typeof TOKENS;

export const EVERYONE_ELSE = (Object.keys(TOKENS) as Who[]).filter(
  who => who !== 'the owner',
);

/** False only when the rules refuse. Any other failure is thrown. */
export const isAllowed = (attempt: Promise<unknown>) =>
  attempt.then(
    () => true,
    error =>
      error.code === 'permission-denied' ? false : Promise.reject(error),
  );

/** An empty project under firestore.rules, for one test file. */
export const projectUnderRules = () => {
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const server = getFirestore(initializeApp({ projectId }, projectId));
  const clients: Partial<Record<Who, Client>> = {};
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    setLogLevel('silent');
    const rules = readFileSync(`${__dirname}/../../firestore.rules`, 'utf8');
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { host: HOST, port: PORTS.firestore, rules },
    });
  });
  beforeEach(() =>
    server
      .batch()
      .set(server.doc('signIns/anis-phone'), { customerId: OWNER })
      .set(server.doc('signIns/budis-phone'), { customerId: 'budi' })
      .commit(),
  );
  afterAll(() => environment.cleanup());

  const contextOf = (who: Who) => {
    const token = TOKENS[who];
    if (!token) {
      return environment.unauthenticatedContext();
    }
    const { uid, ...claims } = token;
    return environment.authenticatedContext(uid, claims);
  };
  return {
    server,
    clientOf: (who: Who) => (clients[who] ??= contextOf(who).firestore()),
  };
};

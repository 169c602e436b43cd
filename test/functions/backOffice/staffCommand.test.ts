import { FUNCTIONS_URL } from '../../../dev/addresses';
import { authenticate, callOverHttp } from './http';
import { newOperator } from './operator';

const refusalFor = async (idToken: string) =>
  (
    await callOverHttp(
      `${FUNCTIONS_URL}/backOffice`,
      { action: 'listChanges', input: { limit: 1 } },
      idToken,
    )
  ).error?.details.reason;

test.concurrent(
  'a granted role works, and its removal stops a token that is still valid',
  async () => {
    const { email, environment, run } = newOperator();
    const password = environment.KUNANG_NEW_PASSWORD;
    const granted = await run('staff', ['grant', email]);
    expect(granted).toMatchObject({
      exitCode: 0,
      stderr: expect.stringContaining('demo-kunang'),
    });
    expect(JSON.stringify(granted)).not.toContain(password);
    expect((await run('staff', ['list'])).stdout).toContain(email);
    const idToken = await authenticate('signInWithPassword', {
      email,
      password,
    });
    expect(await refusalFor(idToken)).toBeUndefined();

    expect(await run('staff', ['remove', email])).toMatchObject({
      exitCode: 0,
    });
    expect(await refusalFor(idToken)).toBe('not-allowed');
  },
);

test.concurrent(
  'whoever registered an address first never gains the role',
  async () => {
    const { email, environment, run } = newOperator();
    const earlier = { email, password: 'registered-first' };
    const earlierToken = await authenticate('signUp', earlier);

    expect(await run('staff', ['grant', email])).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('--replace'),
    });
    expect(
      await refusalFor(await authenticate('signInWithPassword', earlier)),
    ).toBe('not-allowed');

    await run('staff', ['grant', email, '--replace']);
    await expect(authenticate('signInWithPassword', earlier)).rejects.toThrow(
      'INVALID_PASSWORD',
    );
    await expect(
      authenticate('lookup', { idToken: earlierToken }),
    ).rejects.toThrow('USER_NOT_FOUND');
    const owner = { email, password: environment.KUNANG_NEW_PASSWORD };
    expect(
      await refusalFor(await authenticate('signInWithPassword', owner)),
    ).toBeUndefined();
  },
);

test.concurrent('a short password and a mistyped removal fail', async () => {
  const { email, run } = newOperator();
  expect(
    await run('staff', ['grant', email], { KUNANG_NEW_PASSWORD: 'rahasia123' }),
  ).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('16 characters'),
  });
  expect(await run('staff', ['remove', email])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('does not have the staff role'),
  });
});

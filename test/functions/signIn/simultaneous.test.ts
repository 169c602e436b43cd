import * as turns from '../../../functions/src/core/turns';
import { list } from '../../support/world';
import { otherThan, signingIn } from './signingIn';

/** How each of that many simultaneous calls ended, sorted. */
const atOnce = async (length: number, call: () => Promise<unknown>) => {
  const outcomes = Array.from({ length }, () =>
    call().then(
      () => 'accepted',
      error => error.details.reason,
    ),
  );
  return (await Promise.all(outcomes)).sort();
};

test('of 50 simultaneous guesses in one process, only 5 are judged', async () => {
  const { world, getCode, verify } = await signingIn();
  const wrong = otherThan(await getCode());
  expect(await atOnce(50, () => verify(wrong))).toEqual([
    ...Array(46).fill('locked'),
    ...Array(4).fill('wrong-code'),
  ]);
  expect((await list(world.db.signInCodes))[0]!.wrongAt).toHaveLength(5);
});

describe('in separate processes, where only the transaction stands between calls', () => {
  beforeAll(() => {
    jest.spyOn(turns, 'inTurn').mockImplementation((_, work) => work());
  });
  afterAll(() => jest.restoreAllMocks());

  // One test, so that the three wait for Firestore's locks together.
  test('one of two right guesses gets a token, one of two requests a code, and both of two wrong guesses count', async () => {
    const [right, asking, wrong] = await Promise.all([
      signingIn(),
      signingIn(),
      signingIn(),
    ]);
    const [rightCode, wrongCode] = [
      await right.getCode(),
      otherThan(await wrong.getCode()),
    ];
    expect(
      await Promise.all([
        atOnce(2, () => right.verify(rightCode)),
        atOnce(2, asking.request),
        atOnce(2, () => wrong.verify(wrongCode)),
      ]),
    ).toEqual([
      ['accepted', 'code-expired'],
      ['accepted', 'resend-too-soon'],
      ['wrong-code', 'wrong-code'],
    ]);
    expect(turns.inTurn).toHaveBeenCalled();
    expect(await asking.messages()).toHaveLength(1);
    expect(await list(wrong.world.db.signInCodes)).toMatchObject([
      { attempts: 2 },
    ]);
  });
});

import fc from 'fast-check';
import { extractCode } from '../../domain/code';

test.each([
  ['nothing', '', ''],
  ['a code half typed', '012', '012'],
  ['a stray letter', '012a', '012'],
  ['a seventh key', '0123456', '012345'],
  ['spaced digits', ' 0 1 2 3 4 5 ', '012345'],
  ['halves', 'Kode 012-345, berlaku 5 menit', '012345'],
  [
    'a message with its header',
    '[15/6/2027, 09.00] +62 811-2233-4455: *012345* adalah kode',
    '012345',
  ],
  ['a paste after a wrong code', '999999012345', '012345'],
  [
    'a message pasted after a digit',
    '9012345 is your code for 5 minutes',
    '012345',
  ],
  [
    'a message with no code, which must not cost a guess',
    'Tagihan Rp200.000 jatuh tempo 25 Juni',
    '',
  ],
])('%s: %j gives %j', (_, text, code) => {
  expect(extractCode(text)).toBe(code);
});

test('a code is found among any words and shorter numbers', () => {
  const words = fc.array(fc.stringMatching(/^([A-Za-z.,:*]{1,8}|\d{1,5})$/));
  fc.assert(
    fc.property(
      words,
      fc.stringMatching(/^\d{6}$/),
      words,
      (before, code, after) => {
        expect(extractCode([...before, code, ...after].join(' '))).toBe(code);
      },
    ),
    { seed: 62 },
  );
});

test('any text gives at most six digits, which then stay as they are', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[\d a-]{0,20}$/), text => {
      const code = extractCode(text);
      expect(code).toMatch(/^\d{0,6}$/);
      expect(extractCode(code)).toBe(code);
    }),
    { seed: 62, numRuns: 500 },
  );
});

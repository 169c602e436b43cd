import fc from 'fast-check';
import {
  afterFixedPrefix,
  formatNational,
  formatPhone,
  parsePhone,
} from '../../domain/phone';

const PREFIXES = ['', '0', '62', '+62', '+620', '620', '0062'];
const DECORATIONS = [
  ...' \t\n.()[]\u00a0\u202f',
  ...'-\u2010\u2011\u2012\u2013\u2014\u2015\u2043\u2212\u2e3a\u301c\ufe63\uff0d',
  ...'\u00ad\u061c\u200b\u200d\u200e\u200f\u202a\u202c\u2060\u2066\u2069\ufe0f\ufeff',
];

const national = fc.stringMatching(/^8\d{9,12}$/);

test.each([
  '081234567890',
  '6281234567890',
  '+62 812-3456-7890',
  '+62 0812 3456 7890',
  '0062812.3456.7890',
  '81234567890',
  '(+62) 812 3456 7890',
  '+62 +62 812 3456 7890',
  '＋６２８１２３４５６７８９０',
])('%s is the same number', text => {
  expect(parsePhone(text)).toEqual({ e164: '+6281234567890' });
});

test.each([
  ['', 'phone-empty'],
  [' - \u200e', 'phone-empty'],
  ['+62', 'phone-too-short'],
  ['0812 3456 78', 'phone-too-short'],
  ['0812 3456 7890 123', 'phone-too-long'],
  ['(021) 5551 2345', 'phone-landline'],
  ['0628 8123 4567 89', 'phone-landline'],
  ['+65 8123 4567', 'phone-foreign'],
  ['+81 2345 67890', 'phone-foreign'],
  ['0081 2345 67890', 'phone-foreign'],
  ['0812-3456-789O', 'phone-not-digits'],
  ['8.12E+10', 'phone-not-digits'],
  ['081234567890/081234567891', 'phone-not-digits'],
])('%j is refused as %s', (text, problem) => {
  expect(parsePhone(text)).toEqual({ problem });
});

test('any prefix and any decoration give the same number', () => {
  const gaps = fc.array(fc.constantFrom('', ...DECORATIONS), { minLength: 17 });
  fc.assert(
    fc.property(
      national,
      fc.constantFrom(...PREFIXES),
      gaps,
      (digits, prefix, before) => {
        const written = [...(prefix + digits)]
          .map((sign, index) => before[index] + sign)
          .join('');
        expect(parsePhone(written)).toEqual({ e164: `+62${digits}` });
      },
    ),
    { seed: 62, numRuns: 500 },
  );
});

test('whatever is accepted is a mobile number that reads back as itself', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^(\+|0|62){0,2}[2 8](\d{4}){2,3}[\d +x-]{0,2}$/),
      text => {
        const { e164 } = parsePhone(text);
        fc.pre(e164 !== undefined);
        expect(e164).toMatch(/^\+628\d{9,12}$/);
        expect(parsePhone(formatPhone(e164!))).toEqual({ e164 });
      },
    ),
    { seed: 62 },
  );
});

test('a number is shown in groups', () => {
  expect(formatPhone('+6281234567890')).toBe('+62 812-3456-7890');
  expect(formatNational('+628123456789')).toBe('812-3456-789');
});

test.each(PREFIXES.slice(1))(
  'pasting %s812… after the fixed +62 never doubles it',
  prefix => {
    expect(afterFixedPrefix(`${prefix} 812-3456-7890`)).toBe('81234567890');
  },
);

test.each(['0', '62', '+62', '812-34', '021 555', '+65 8123'])(
  'the field leaves %s as it was typed',
  text => {
    expect(afterFixedPrefix(text)).toBe(text);
  },
);

import fc from 'fast-check';
import type { z } from 'zod/v3';
import {
  firstNonAscii,
  installationForm,
  ticketForm,
  wifiForm,
} from '../../domain/actions/inputs';

/** Each problem as `field: message`. */
const problemsIn = (form: z.ZodTypeAny, values: object) =>
  form
    .safeParse(values)
    .error?.issues.map(({ path, message }) => `${path}: ${message}`);

describe('the WiFi form', () => {
  const valid = { ssid: 'Rumah', password: 'rahasia123' };

  test('keeps any printable ASCII exactly as typed', () => {
    const typed = (minLength: number, maxLength: number) =>
      fc.string({ unit: 'grapheme-ascii', minLength, maxLength, size: 'max' });
    fc.assert(
      fc.property(typed(1, 32), typed(8, 63), (ssid, password) => {
        expect(wifiForm.parse({ ssid, password })).toEqual({ ssid, password });
      }),
      {
        seed: 1,
        examples: [
          ['a', ' 123456 '],
          [" A&B's <Net> ", 'p'.repeat(63)],
          ['s'.repeat(32), '\\"$(id)%s'],
        ],
      },
    );
  });

  test.each([
    [{ ssid: '' }, 'ssid: ssid-length'],
    [{ ssid: 's'.repeat(33) }, 'ssid: ssid-length'],
    [{ ssid: 'Budi’s' }, 'ssid: not-ascii'],
    [{ ssid: 'Rumah\n' }, 'ssid: not-ascii'],
    [{ ssid: 'Rumah\0' }, 'ssid: not-ascii'],
    [{ password: '1234567' }, 'password: password-length'],
    [{ password: 'p'.repeat(64) }, 'password: password-length'],
    [{ password: 'rahasia\u00a0123' }, 'password: not-ascii'],
    [{ password: 'rahasia\x7f' }, 'password: not-ascii'],
  ])('refuses %j', (change, problem) => {
    expect(problemsIn(wifiForm, { ...valid, ...change })).toEqual([problem]);
  });

  test('can name the whole character that is not allowed', () => {
    expect(firstNonAscii('Budi’s café')).toBe('’');
    expect(firstNonAscii('Rumah 🏠')).toBe('🏠');
    expect(firstNonAscii("Budi's")).toBeUndefined();
  });
});

test.each([
  [' \n ', 'description: description-missing'],
  ['a'.repeat(2001), 'description: too-long'],
])('the ticket form refuses a description, case %#', (description, problem) => {
  expect(problemsIn(ticketForm, { category: 'slow', description })).toEqual([
    problem,
  ]);
});

describe('the installation form', () => {
  const valid = {
    name: ' Sari ',
    phone: '0812-3456-7890',
    address: 'Jl. Melati 6, Bandung',
    packageId: 'pijar',
    preferredDate: '2027-06-20',
  };

  test('takes a single name and a local number, and needs no pin', () => {
    expect(installationForm.parse(valid)).toEqual({
      ...valid,
      name: 'Sari',
      phone: '+6281234567890',
      lat: null,
      lng: null,
    });
  });

  test.each([
    [{ name: ' ' }, 'name: name-missing'],
    [{ address: 'Bandung' }, 'address: address-short'],
    [{ phone: '0812' }, 'phone: phone-'],
    [{ lat: 51.5, lng: 106.8 }, 'lat: '],
    [{ packageId: 'a/b' }, 'packageId: '],
    [{ preferredDate: '2027-02-30' }, 'preferredDate: '],
  ])('refuses %j', (change, problem) => {
    expect(problemsIn(installationForm, { ...valid, ...change })).toEqual([
      expect.stringContaining(problem),
    ]);
  });
});

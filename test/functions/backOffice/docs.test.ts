import { readFileSync } from 'node:fs';
import { backOfficeActions } from '../../../domain/actions/backOffice';

const page = readFileSync('docs/back-office.md', 'utf8');

test.each(Object.entries(backOfficeActions))(
  'the manual has an example that %s accepts',
  (name, { input }) => {
    const examples = [
      ...page.matchAll(new RegExp(`^office ${name} '([^']*)'`, 'gm')),
    ];
    expect(
      examples.map(([, json]) => input.safeParse(JSON.parse(json)).error),
    ).toStrictEqual([undefined]);
  },
);

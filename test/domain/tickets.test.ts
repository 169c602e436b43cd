import { subjectOf } from '../../domain/tickets';

test.each([
  ['Internet mati\nsejak pagi', 'Internet mati'],
  ['Internet mati  \r\nsejak pagi', 'Internet mati'],
  ['\n\n  Lampu LOS merah', 'Lampu LOS merah'],
  ['<b>A&B</b>', '<b>A&B</b>'],
])('the subject of %j is its first line', (description, subject) => {
  expect(subjectOf(description)).toBe(subject);
});

test('a subject is cut only past 80 characters, and never inside one', () => {
  expect(subjectOf('a'.repeat(80))).toBe('a'.repeat(80));
  expect(subjectOf('a'.repeat(81))).toBe(`${'a'.repeat(79)}…`);
  expect(subjectOf('😡'.repeat(81))).toBe(`${'😡'.repeat(79)}…`);
});

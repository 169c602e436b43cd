import { readdirSync, readFileSync } from 'node:fs';
import en from '../../src/i18n/translations/en';
import id from '../../src/i18n/translations/id';

const SOURCE = `${__dirname}/../../src`;

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );

const placeholdersOf = texts =>
  Object.fromEntries(
    flatten(texts).map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]),
  );

const keys = flatten(id).map(([key]) => key);

test('both languages have the same keys and placeholders', () => {
  expect(placeholdersOf(en)).toEqual(placeholdersOf(id));
});

test('no text is empty', () => {
  expect(flatten({ en, id }).filter(([, text]) => !text.trim())).toEqual([]);
});

// Without Intl.PluralRules, which Hermes lacks, i18next asks for `_one` in Indonesian too.
test('every count has both plural forms', () => {
  const stems = suffix =>
    keys
      .filter(key => key.endsWith(suffix))
      .map(key => key.slice(0, -suffix.length));
  expect(stems('_one')).toEqual(stems('_other'));
});

test('every key is named in the source, outright or by a template', () => {
  const code = readdirSync(SOURCE, { recursive: true })
    .filter(file => /\.tsx?$/.test(file) && !file.includes('translations'))
    .map(file => readFileSync(`${SOURCE}/${file}`, 'utf8'))
    .join('\n');
  const named = [
    ...code.matchAll(/['`](\w+\.(?:[\w.-]|\$\{[^}]*\})+)['`]/g),
  ].map(
    ([, name]) =>
      new RegExp(
        `^${name.replace(/\$\{[^}]*\}/g, '[\\w-]+').replaceAll('.', '\\.')}$`,
      ),
  );
  const unused = keys
    .map(key => key.replace(/(_one|_other|\.\d+)$/, ''))
    .filter(key => !named.some(pattern => pattern.test(key)));
  expect(unused).toEqual([]);
});

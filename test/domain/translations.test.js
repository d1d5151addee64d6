import {readdirSync, readFileSync} from 'node:fs';
import {LANGUAGES} from '~domain/region';
import {createTranslator} from '~translations';

const PLURAL = /_(one|many|other)$/;

const flatten = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[path + key, value]]
      : flatten(value, `${path}${key}.`),
  );
const entriesOf = (language, file = 'text') =>
  flatten(
    JSON.parse(readFileSync(`src/translations/${language}/${file}.json`)),
  );
const placeholders = text => [...new Set(text.match(/\{\{.*?\}\}/g))].sort();
const matches = (pattern, text) =>
  [...text.matchAll(pattern)].map(found => found[1]);

const english = new Map(
  entriesOf('en').map(([key, text]) => [key.replace(PLURAL, ''), text]),
);
const source = readdirSync('src', {recursive: true})
  .filter(file => file.endsWith('.js'))
  .map(file => readFileSync(`src/${file}`, 'utf8'))
  .join('\n');

describe.each(LANGUAGES)('%s', language => {
  const entries = entriesOf(language);

  test('has every key, with the plural forms of the language', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions()
      .pluralCategories;
    const expected = entriesOf('en').flatMap(([key]) =>
      PLURAL.test(key)
        ? forms.map(form => key.replace(PLURAL, `_${form}`))
        : key,
    );
    expect(entries.map(([key]) => key).sort()).toEqual(
      [...new Set(expected)].sort(),
    );
  });

  test('has the placeholders that English has, and no empty text', () => {
    const wrong = entries.filter(
      ([key, text]) =>
        !text.trim() ||
        `${placeholders(text)}` !==
          `${placeholders(english.get(key.replace(PLURAL, '')))}`,
    );
    expect(wrong).toEqual([]);
  });

  test('names every currency, country and language', () => {
    const codes = code => entriesOf(code, 'names').map(([key]) => key);
    expect(codes(language)).toEqual(codes('en'));
  });
});

test('every key that the code names exists', () => {
  const thrown = [
    ...matches(/(?:failAs|AppError|queued)\('(\w+)'/g, source),
    ...matches(/(?:errorCode|code): '(\w+)'/g, source),
    ...matches(
      /\bensure\([^;]*?,\s+'(\w+)'(?:,\s+\{[^;]*\})?,?\s*\);/g,
      source,
    ),
  ].filter(code => code !== 'quoteLimit');
  const named = [
    ...matches(/\bt\(\s*'([\w.]+)'/g, source),
    ...thrown.map(code => `errors.${code}`),
  ];
  expect(thrown.length).toBeGreaterThan(40);
  expect(named.filter(key => !english.has(key))).toEqual([]);
});

test('every key is used, whole or through a template whose parts are in the code', () => {
  const templates = matches(/\bt\(\[?`([^`]+)`/g, source).map(
    template =>
      new RegExp(
        `^${template.replace(/\./g, '\\.').replace(/\$\{.*?\}/g, '(\\w+)')}$`,
      ),
  );
  const isUsed = key =>
    source.includes(`'${key}'`) ||
    templates.some(template =>
      template
        .exec(key)
        ?.slice(1)
        .every(part => new RegExp(`['"]${part}['"]|\\b${part}:`).test(source)),
    );
  expect([...english.keys()].filter(key => !isUsed(key))).toEqual([]);
});

test('zero is singular in French and plural in English', () => {
  const zero = language =>
    createTranslator(language).t('count.invoices', {count: 0});
  expect([zero('fr'), zero('en')]).toEqual(['0 facture', '0 invoices']);
});

test('user text is never interpreted', () => {
  const number = '{{business}} $t(app.name) $& <b>';
  expect(
    createTranslator('en').t('share.subject.quote', {
      number,
      business: 'A & B',
    }),
  ).toBe(`Quote ${number} from A & B`);
});

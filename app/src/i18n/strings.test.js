import {REFUSALS} from '@fragrance-shop/rules';
import {ar} from './ar/strings';
import {en} from './en/strings';
import {createLocale} from './locale';

const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;

const flatten = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[path + key, value]]
      : flatten(value, `${path}${key}.`),
  );

/** Each key's plural forms, and the values that any of them takes apart from the count. */
function describeKeys(strings) {
  const keys = {};
  for (const [key, text] of flatten(strings)) {
    const entry = (keys[key.replace(PLURAL_FORM, '')] ??= {
      forms: [],
      values: new Set(),
    });
    entry.forms.push(...(key.match(PLURAL_FORM)?.slice(1) ?? []));
    for (const [, name] of text.matchAll(/{{(?!count)(\w+)/g)) {
      entry.values.add(name);
    }
  }
  return keys;
}

const english = describeKeys(en);
const arabic = describeKeys(ar);

test('both languages have the same keys, taking the same values', () => {
  const valuesOf = keys =>
    Object.fromEntries(
      Object.entries(keys).map(([key, {values}]) => [key, [...values].sort()]),
    );
  expect(valuesOf(arabic)).toEqual(valuesOf(english));
});

test('every counted string has all six Arabic forms', () => {
  const incomplete = Object.keys(english).filter(
    key => english[key].forms.length > 0 && arabic[key].forms.length !== 6,
  );
  expect(incomplete).toEqual([]);
});

test('every refusal of the server has its own message in both languages', () => {
  for (const [code, message] of Object.entries(REFUSALS)) {
    expect(createLocale('en').errorText({code})).toBe(message);
    expect(createLocale('ar').errorText({code})).toBe(ar.refusals[code]);
    expect(ar.refusals[code]).toMatch(/\p{Script=Arabic}/u);
  }
});

test('Arabic counts take the right form', () => {
  const {t} = createLocale('ar');
  expect([1, 2, 9, 11].map(count => t('common.aboutHours', {count}))).toEqual([
    'حوالي ساعة',
    'حوالي ساعتين',
    'حوالي 9 ساعات',
    'حوالي 11 ساعة',
  ]);
});

test("a user's text stays text inside a string", () => {
  const name = '$t(common.back) {{max}} <b>&';
  expect(createLocale('en').t('common.favourite', {name, max: 1})).toBe(
    `Favourite ${name}`,
  );
});

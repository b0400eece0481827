import {FAMILIES, STARTER_NOTES} from '@fragrance-shop/rules';
import fc from 'fast-check';
import {createLocale} from '../i18n/locale';
import {buildProductIndex, noteIdsOf} from './productIndex';
import {searchNotes} from './searchNotes';
import {searchProducts} from './searchProducts';

const SEEDED = {seed: 7, numRuns: 100};

const productOf = (name, family, notes, nameAr = null) => ({
  name,
  nameAr,
  family,
  topNotes: notes.slice(0, 1),
  heartNotes: notes.slice(1, 2),
  baseNotes: notes.slice(2),
});

function indexOf(products) {
  const steps = buildProductIndex(products, STARTER_NOTES);
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

const index = indexOf([
  productOf('Nile Dusk', 'oriental', ['saffron', 'rose', 'oud'], 'غروب النيل'),
  productOf('Khan Nights', 'oriental', ['cardamom', 'amber', 'oud']),
  productOf('Rose of Siwa', 'floral', ['lemon', 'rose', 'musk'], 'ورد سيوة'),
  productOf('Felucca', 'woody', ['pink-pepper', 'ambergris', 'sandalwood']),
  productOf('L’Eau Fougère No. 5', 'woody', ['lavender'], 'بردي وحبر'),
  productOf('Ylang-Ylang 100%', 'floral', ['vanilla', 'new-note'], 'لؤلؤ دافئ'),
  productOf('Rose', 'floral', ['jasmine'], 'إكليل'),
]);
const namesFor = query =>
  searchProducts(index, query).products.map(product => product.name);

const OUD = ['Nile Dusk', 'Khan Nights'];
const FLORAL = ['Rose of Siwa', 'Ylang-Ylang 100%', 'Rose'];
const FOUGERE = ['L’Eau Fougère No. 5'];
const YLANG = ['Ylang-Ylang 100%'];

test.each([
  [OUD, ['Oud', 'oudh', 'عود', 'عُود', 'عـــود', 'ﻋﻮﺩ', 'العود', 'عطر بالعود']],
  [OUD, ['oriental', 'شرقى', 'شرقي', 'perfume with oud']],
  [['Nile Dusk'], ['  ROSE   oud ', 'oud rose', 'الورد والعود', 'ورد وعود']],
  [['Nile Dusk'], ['nile d', 'نيل', 'النيل', 'oriental saffron']],
  [['Khan Nights'], ['حبهان', 'هيل', 'الهيل', 'آمبر']],
  [
    ['Khan Nights', 'Felucca'],
    ['عنبر', '\u200fعنبر\u200f'],
  ],
  [FLORAL, ['أزهار', 'ازهار', 'flowers']],
  [FOUGERE, ['Fougère', 'fougere', 'L’Eau', "l'eau", 'No. ٥', 'حبر']],
  [YLANG, ['ylang ylang', '100%', 'ڤانيليا', 'لولو', 'دافي', 'sweet']],
  [['Rose'], ['اكليل', 'یاسمین']],
  [['Rose of Siwa'], ['مسک', 'citrus', 'سيوه']],
  [
    ['Nile Dusk', 'Rose of Siwa'],
    ['damask', 'جوري'],
  ],
])('%j is found by %j', (names, queries) => {
  for (const query of queries) {
    expect([query, namesFor(query)]).toEqual([query, names]);
    expect(searchProducts(index, query).isCorrected).toBe(false);
  }
});

test.each([
  ['sandlewood', 'sandalwood'],
  ['sandle', 'sandalwood'],
  ['safforn', 'saffron'],
  ['kardamom', 'cardamom'],
  ['jasmien', 'jasmine'],
  ['nile dsuk', 'nile dusk'],
  ['زعفرن', 'زعفران'],
  ['الياسمن', 'ياسمين'],
  ['فنيليا', 'فانيليا'],
])('the typo %s finds what %s does', (typo, word) => {
  expect(namesFor(word)).not.toEqual([]);
  expect(namesFor(typo)).toEqual(namesFor(word));
  expect(searchProducts(index, typo).isCorrected).toBe(true);
});

test.each([
  'asdf',
  'qwerty',
  'banana',
  'laptop',
  'chocolate',
  'constructor',
  'شاورما',
  '12345',
  'oud (50ml',
  'oud lavender',
  'x'.repeat(10_000),
])('finds nothing for nonsense %#', query => {
  expect(namesFor(query)).toEqual([]);
});

test('a whole name leads, then a name with the word, then the note alone', () => {
  expect(namesFor('rose 🌹')).toEqual(['Rose', 'Rose of Siwa', 'Nile Dusk']);
  expect(namesFor('وردة')).toEqual(['Rose of Siwa', 'Nile Dusk']);
});

test("a note's name does not bring up longer names until more is typed", () => {
  expect(namesFor('amb')).toEqual(['Khan Nights', 'Felucca']);
  expect(namesFor('amber')).toEqual(['Khan Nights']);
  expect(namesFor('amberg')).toEqual(['Felucca']);
  expect(namesFor('rose pepper')).toEqual(['Felucca']);
});

test.each([
  ['هيل', ['cardamom']],
  ['rose oudh', ['rose', 'oud']],
  ['pink pepper', ['pink-pepper']],
  ['nile', []],
])('says that %s matched the notes %j', (query, ids) => {
  const {products, notesMatched} = searchProducts(index, query);
  expect(notesMatched(products[0]).map(note => note.id)).toEqual(ids);
});

test.each(['en', 'ar'])('each family is found by its %s label', language => {
  for (const family of FAMILIES) {
    const label = createLocale(language).t(`common.family.${family}`);
    expect(searchProducts(index, label).products).toEqual(
      expect.arrayContaining(index.products.filter(p => p.family === family)),
    );
  }
});

const namesOfNotes = STARTER_NOTES.flatMap(note =>
  [note.name, note.nameAr, ...note.otherNames].map(name => [note, name]),
);

test('every name of every note finds it, and the products that have it', () => {
  const oneEach = indexOf(
    STARTER_NOTES.map(note => productOf('X', 'woody', [note.id])),
  );
  const missed = namesOfNotes.filter(
    ([note, name]) =>
      !searchNotes(STARTER_NOTES, name).includes(note) ||
      !searchProducts(oneEach, name).products.some(product =>
        noteIdsOf(product).includes(note.id),
      ),
  );
  expect(missed.map(([, name]) => name)).toEqual([]);
});

test('a note search ranks the named note first and keeps its relatives', () => {
  const idsFor = query => searchNotes(STARTER_NOTES, query).map(({id}) => id);
  expect(idsFor('amber')).toEqual(['amber', 'ambergris']);
  expect(idsFor('sandlewood')).toEqual(['sandalwood']);
  expect(idsFor('qwerty')).toEqual([]);
  expect(searchNotes(STARTER_NOTES, ' % ')).toEqual(STARTER_NOTES);
});

const anyName = fc.oneof(
  fc.lorem({maxCount: 4}),
  fc.string({unit: fc.constantFrom(...'الوبردمةه '), minLength: 1}),
  fc.string({unit: 'grapheme', minLength: 1}),
);

test('a product stays in the results as its name is typed', () => {
  fc.assert(
    fc.property(fc.lorem({maxCount: 4}), fc.array(anyName), (name, others) => {
      const products = [name, ...others].map(each =>
        productOf(each, 'woody', []),
      );
      const shop = indexOf(products);
      for (let length = 1; length <= name.length; length += 1) {
        const found = searchProducts(shop, name.slice(0, length)).products;
        expect(found).toContain(products[0]);
      }
    }),
    SEEDED,
  );
});

test('any name, in any script, finds its product, and none is listed twice', () => {
  fc.assert(
    fc.property(fc.array(anyName, {minLength: 1}), names => {
      const products = names.map(name => productOf(name, 'woody', ['oud']));
      const found = searchProducts(indexOf(products), names[0]).products;
      expect(found).toContain(products[0]);
      expect(new Set(found).size).toBe(found.length);
    }),
    SEEDED,
  );
});

test('the order of the words changes no result', () => {
  const word = fc.constantFrom(...namesOfNotes.map(([, name]) => name), 'nile');
  fc.assert(
    fc.property(word, word, (a, b) => {
      expect(namesFor(`${a} ${b}`).sort()).toEqual(
        namesFor(`${b} ${a}`).sort(),
      );
    }),
    SEEDED,
  );
});

import {
  ACCORDS,
  estimateLongevity,
  recipeLayers,
  STARTER_NOTES,
} from '@fragrance-shop/rules';
import {createLocale} from './locale';
import {arabicMidSentence, englishMidSentence} from './noteNames';
import {scentSentences} from './scentSentences';

const notesById = new Map(STARTER_NOTES.map(note => [note.id, note]));
const notes = (...ids) => ids.map(id => notesById.get(id));
const english = scentSentences(createLocale('en'));
const arabic = scentSentences(createLocale('ar'));

test.each([
  ['Pink pepper', 'pink pepper'],
  ['Lily of the Valley', 'lily of the valley'],
  ['Arabian jasmine', 'Arabian jasmine'],
  ['Turkish Rose', 'Turkish rose'],
  ['Iris (orris)', 'iris'],
  ['Gentian', 'gentian'],
  ['Iso E Super', 'Iso E Super'],
])('%s reads as %s inside an English sentence', (name, expected) => {
  expect(englishMidSentence(name)).toBe(expected);
});

test.each([
  ['عود', 'العود'],
  ['ورد بلدي', 'الورد البلدي'],
  ['خشب الأرز', 'خشب الأرز'],
  ['زهر ليمون', 'زهر الليمون'],
  ['العنبر', 'العنبر'],
  ['مسك XO', 'المسك XO'],
])('%s reads as %s inside an Arabic sentence', (name, expected) => {
  expect(arabicMidSentence(name)).toBe(expected);
});

test('the summary walks through the layers in each language', () => {
  const layers = recipeLayers(
    {top: ['lemon', 'mint', 'pink-pepper'], heart: ['rose'], base: ['musk']},
    notesById,
  );
  expect(english.summary(layers)).toBe(
    'Opens with pink pepper and lemon, blooms into rose, and settles on white musk.',
  );
  expect(arabic.summary(layers)).toBe(
    'يبدأ بنفحة من الفلفل الوردي والليمون، ثم يتفتّح عن الورد البلدي، ويستقرّ على المسك الأبيض.',
  );
});

test('a summary with a layer missing names what it has', () => {
  expect(
    english.summary({top: [], heart: notes('rose'), base: notes('oud')}),
  ).toBe('Smells of rose and oud.');
  expect(english.summary({top: [], heart: [], base: []})).toBe('');
});

test('a note with no Arabic name keeps its English one', () => {
  expect(arabic.noteName({name: 'Fig leaf', nameAr: null})).toBe('fig leaf');
});

test.each(ACCORDS)(
  'the %s accord has its sentences in both languages',
  accord => {
    const note = {...notesById.get('oud'), accord};
    const layers = {top: [note], heart: [note], base: [note]};
    const reason = {sharedNotes: [note], moreAccord: accord};
    expect(english.summary(layers)).toMatch(/^Opens with oud, \w+ into oud,/);
    expect(english.similarity(reason)).toMatch(/^Shares oud; [a-z ]+$/);
    expect(arabic.summary(layers)).toMatch(/^يبدأ[^a-z]+$/);
    expect(arabic.similarity(reason)).toMatch(/^يشبهه في العود[^a-z]+$/);
  },
);

test.each([
  [['saffron', 'oud'], 'Mostly thanks to the saffron and oud.'],
  [['rose'], 'Most of its staying power comes from the rose.'],
  [['lemon'], 'Light notes such as lemon fade early.'],
  [['cedar'], 'It has no heavy note to hold it on the skin.'],
])('the estimate for %s gives its reason', (ids, expected) => {
  expect(english.estimateReason(estimateLongevity(notes(...ids)))).toBe(
    expected,
  );
});

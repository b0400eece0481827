import {correctionsOf} from './typos.js';
import {filedWords, looserReadingsOf, readingsOf, wordsOf} from './words.js';

/**
 * Every word that can be searched for. An entry lists the positions of the `products`
 * named with its word, and the `scents` (notes and families) that the word stands for.
 */
export function createVocabulary() {
  const byWord = new Map();
  const byInitial = new Map();
  const scentEntries = new Set();

  function entryFor(word) {
    let entry = byWord.get(word);
    if (!entry) {
      entry = {word, products: [], scents: []};
      byWord.set(word, entry);
      if (!byInitial.has(word[0])) {
        byInitial.set(word[0], []);
      }
      byInitial.get(word[0]).push(entry);
    }
    return entry;
  }

  function addScent(scent, name, isMainName) {
    const nameWords = filedWords(wordsOf(name));
    for (const word of nameWords) {
      const entry = entryFor(word);
      const beside = nameWords.filter(other => other !== word);
      entry.scents.push({scent, isMainName, beside});
      scentEntries.add(entry);
    }
  }

  return {
    scentEntries,
    addScent,
    addNote(note) {
      [note.name, note.nameAr].forEach(name => addScent(note, name, true));
      note.otherNames.forEach(name => addScent(note, name, false));
    },
    addProduct(position, words) {
      filedWords(words).forEach(word => entryFor(word).products.push(position));
    },
    startingWith: prefix =>
      byInitial.get(prefix[0])?.filter(({word}) => word.startsWith(prefix)) ??
      [],
  };
}

/** The entries that a typed word `equals` or `begins`; failing both, those it is a typo of. */
export function lookUp(typed, vocabulary) {
  const readings = readingsOf(typed);
  for (const prefixes of [readings, looserReadingsOf(typed)]) {
    const entries = prefixes.flatMap(vocabulary.startingWith);
    if (entries.length > 0) {
      return {
        equals: entries.filter(({word}) => prefixes.includes(word)),
        begins: entries.filter(({word}) => !prefixes.includes(word)),
        isCorrected: false,
      };
    }
  }
  const equals = correctionsOf(readings.at(-1), vocabulary);
  return {equals, begins: [], isCorrected: equals.length > 0};
}

export const SCENT_SCORES = {wholeName: 8, word: 5, start: 4, otherStart: 3};

/** What a looked-up word may say of each note or family, with a score. */
export function scentHits({equals, begins}) {
  const hitsOf = (entries, scoreOf) =>
    entries.flatMap(({scents}) =>
      scents.map(hit => ({...hit, score: scoreOf(hit)})),
    );
  return [
    ...hitsOf(equals, ({beside}) =>
      beside.length === 0 ? SCENT_SCORES.wholeName : SCENT_SCORES.word,
    ),
    ...hitsOf(begins, ({isMainName}) =>
      isMainName ? SCENT_SCORES.start : SCENT_SCORES.otherStart,
    ),
  ];
}

export function bestScores(hits) {
  const scores = new Map();
  for (const {scent, score} of hits) {
    scores.set(scent, Math.max(score, scores.get(scent) ?? 0));
  }
  return scores;
}

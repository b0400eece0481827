import {bestScores, createVocabulary, lookUp, scentHits} from './vocabulary.js';
import {wordsOf} from './words.js';

const vocabularies = new WeakMap();

function vocabularyOf(notes) {
  if (!vocabularies.has(notes)) {
    const vocabulary = createVocabulary();
    notes.forEach(vocabulary.addNote);
    vocabularies.set(notes, vocabulary);
  }
  return vocabularies.get(notes);
}

/** The notes that match every typed word, best first. Pass the same array at each keystroke. */
export function searchNotes(notes, query) {
  let ranked = notes.map(note => ({note, score: 0}));
  for (const word of new Set(wordsOf(query))) {
    const scores = bestScores(scentHits(lookUp(word, vocabularyOf(notes))));
    ranked = ranked
      .filter(({note}) => scores.has(note))
      .map(({note, score}) => ({note, score: score + scores.get(note)}));
    if (ranked.length === 0) {
      break;
    }
  }
  return ranked.sort((a, b) => b.score - a.score).map(({note}) => note);
}

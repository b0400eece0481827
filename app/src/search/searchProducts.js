import {orderedBy} from './orderedBy.js';
import {noteIdsOf} from './productIndex.js';
import {bestScores, lookUp, SCENT_SCORES, scentHits} from './vocabulary.js';
import {readingsOf, wordsOf} from './words.js';

const NAME_SCORES = {wholeName: 40, opening: 6, word: 10, start: 6};

// Typed around what is wanted ("perfume with oud"), these rule nothing out.
const FILLERS = new Set(
  wordsOf(
    `and with of the perfume perfumes fragrance scent
     و ال مع في فيه من عطر عطور برفان بارفان ريحة`,
  ),
);

/**
 * A word that is by itself a note's name means that note: "rose" should not bring up pink
 * pepper for being called "rose pepper" too, unless more of that name was typed.
 */
function meantScents(found, otherWords) {
  const hits = scentHits(found);
  const isWholeName = ({score}) => score === SCENT_SCORES.wholeName;
  if (!hits.some(isWholeName)) {
    return bestScores(hits);
  }
  const typed = otherWords.flatMap(readingsOf);
  return bestScores(
    hits.filter(
      hit =>
        isWholeName(hit) ||
        (hit.isMainName && hit.score === SCENT_SCORES.word) ||
        hit.beside.some(word => typed.some(start => word.startsWith(start))),
    ),
  );
}

function raise(scores, positions, score) {
  for (let at = 0; at < positions.length; at += 1) {
    if (scores[positions[at]] < score) {
      scores[positions[at]] = score;
    }
  }
}

/** How well each product answers one word, by its name and by its notes or family. */
function scoreWord(index, found, scents) {
  const byName = new Uint8Array(index.products.length);
  const byScent = new Uint8Array(index.products.length);
  found.equals.forEach(each => raise(byName, each.products, NAME_SCORES.word));
  found.begins.forEach(each => raise(byName, each.products, NAME_SCORES.start));
  scents.forEach((score, scent) =>
    raise(byScent, index.positionsByScent.get(scent), score),
  );
  return position => byName[position] + byScent[position];
}

function phraseBonus([name, nameAr], phrase) {
  if (!name.startsWith(phrase) && !nameAr.startsWith(phrase)) {
    return 0;
  }
  return name === phrase || nameAr === phrase
    ? NAME_SCORES.wholeName
    : NAME_SCORES.opening;
}

/** For each word, the product's note that answers it; one that answers several words wins. */
function notesMatched(product, scentsByWord) {
  const noteIds = new Set(noteIdsOf(product));
  const total = note =>
    scentsByWord.reduce((sum, scents) => sum + (scents.get(note) ?? 0), 0);
  const best = scentsByWord.flatMap(scents =>
    [...scents.keys()]
      .filter(scent => noteIds.has(scent.id))
      .sort((a, b) => total(b) - total(a))
      .slice(0, 1),
  );
  return [...new Set(best)];
}

/**
 * The products that match every word of a query, best first. `notesMatched(product)` is
 * left for the few cards on screen to ask. `isCorrected` says that a typo was forgiven.
 */
export function searchProducts(index, query) {
  const allWords = wordsOf(query);
  const words = [...new Set(allWords)].filter(word => !FILLERS.has(word));
  const totals = new Uint32Array(index.products.length);
  const scentsByWord = [];
  let positions = index.products.map((_, position) => position);
  let isCorrected = false;

  for (const word of words) {
    const found = lookUp(word, index.vocabulary);
    const others = words.filter(other => other !== word);
    const scents = meantScents(found, others);
    const scoreOf = scoreWord(index, found, scents);
    positions = positions.filter(position => {
      const score = scoreOf(position);
      totals[position] += score;
      return score > 0;
    });
    scentsByWord.push(scents);
    isCorrected ||= found.isCorrected;
    if (positions.length === 0) {
      break;
    }
  }

  const phrase = allWords.join(' ');

  const ranked = orderedBy(
    positions,
    position =>
      -totals[position] - phraseBonus(index.nameKeys[position], phrase),
  );
  return {
    products: ranked.map(position => index.products[position]),
    isCorrected,
    notesMatched: product => notesMatched(product, scentsByWord),
  };
}

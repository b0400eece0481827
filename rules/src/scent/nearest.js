import {ACCORDS, LAYERS} from '../vocabulary.js';
import {productLayers} from './layers.js';
import {LAYER_EMPHASIS, leadingNotes, noteStrength} from './prominence.js';

const NOTES_SHARE_OF_SCORE = 0.5;
const GOOD_MATCH_SCORE = 0.48;
const MAX_SHARED_NOTES = 2;
// The least gap in an accord's share of the scent that is worth a mention.
const NOTICEABLE_GAP = 0.1;

const ACCORD_INDEX = new Map(ACCORDS.map((accord, index) => [accord, index]));
const PRODUCT_FIELDS = LAYERS.map(layer => `${layer}Notes`);
const EMPHASES = LAYERS.map(layer => LAYER_EMPHASIS[layer]);

// A scent as each note's and each accord's share of the whole.
function profileOf(layers) {
  const weighted = LAYERS.flatMap(layer =>
    layers[layer].map(note => ({
      note,
      amount: noteStrength(note) * LAYER_EMPHASIS[layer],
    })),
  );
  const total = weighted.reduce((sum, {amount}) => sum + amount, 0);
  const notes = new Map();
  const accords = ACCORDS.map(() => 0);
  for (const {note, amount} of weighted) {
    notes.set(note.id, (notes.get(note.id) ?? 0) + amount / total);
    accords[ACCORD_INDEX.get(note.accord)] += amount / total;
  }
  return {notes, accords};
}

// Scores a product from 0 to 1 by the cosines of its notes and its accords with
// the target's. This runs for the whole catalogue on an engine with no JIT,
// hence one look-up a note, indexed loops and no allocation.
function scorerFor(target, notesById) {
  const facts = new Map();
  for (const note of notesById.values()) {
    facts.set(note.id, {
      strength: noteStrength(note),
      accord: ACCORD_INDEX.get(note.accord),
      inTarget: target.notes.get(note.id) ?? 0,
      lastProduct: null,
      amount: 0,
    });
  }
  const targetNotesLength = Math.hypot(...target.notes.values());
  const targetAccords = target.accords;
  const targetAccordsLength = Math.hypot(...targetAccords);
  const accords = ACCORDS.map(() => 0);

  return product => {
    let notesDot = 0;
    let notesSquared = 0;
    let accordsDot = 0;
    let accordsSquared = 0;
    accords.fill(0);
    for (let layer = 0; layer < PRODUCT_FIELDS.length; layer++) {
      const ids = product[PRODUCT_FIELDS[layer]];
      const emphasis = EMPHASES[layer];
      for (let index = 0; index < ids.length; index++) {
        const fact = facts.get(ids[index]);
        if (fact) {
          const amount = fact.strength * emphasis;
          // A product may have one note in two layers.
          const before = fact.lastProduct === product ? fact.amount : 0;
          fact.lastProduct = product;
          fact.amount = before + amount;
          notesDot += amount * fact.inTarget;
          notesSquared += amount * (amount + 2 * before);
          accordsDot += amount * targetAccords[fact.accord];
          accordsSquared += amount * (amount + 2 * accords[fact.accord]);
          accords[fact.accord] += amount;
        }
      }
    }
    if (notesDot === 0) {
      return 0;
    }
    const byNotes = notesDot / (Math.sqrt(notesSquared) * targetNotesLength);
    const byAccords =
      accordsDot / (Math.sqrt(accordsSquared) * targetAccordsLength);
    return (
      NOTES_SHARE_OF_SCORE * byNotes + (1 - NOTES_SHARE_OF_SCORE) * byAccords
    );
  };
}

function reasonFor(layers, target, matchLayers) {
  const match = profileOf(matchLayers);
  const gaps = match.accords.map((share, at) => share - target.accords[at]);
  const widestGap = Math.max(...gaps);
  return {
    sharedNotes: leadingNotes(layers, Infinity)
      .filter(note => match.notes.has(note.id))
      .slice(0, MAX_SHARED_NOTES),
    moreAccord:
      widestGap >= NOTICEABLE_GAP ? ACCORDS[gaps.indexOf(widestGap)] : null,
  };
}

// The active products that smell most like `layers`, best first, as
// {product, score, reason: {sharedNotes, moreAccord}}. Poor matches are left
// out, and every match shares at least one note.
export function nearestProducts(
  layers,
  products,
  notesById,
  {excludeId, limit},
) {
  const target = profileOf(layers);
  const scoreOf = scorerFor(target, notesById);
  const best = [];
  let scoreToBeat = GOOD_MATCH_SCORE;
  for (const product of products) {
    const score =
      product.active && product.id !== excludeId ? scoreOf(product) : 0;
    if (score > scoreToBeat) {
      best.push({product, score});
      best.sort((a, b) => b.score - a.score).splice(limit);
      scoreToBeat = best[limit - 1]?.score ?? GOOD_MATCH_SCORE;
    }
  }
  return best.map(match => ({
    ...match,
    reason: reasonFor(layers, target, productLayers(match.product, notesById)),
  }));
}

import {FAMILIES} from '@fragrance-shop/rules';
import {createVocabulary} from './vocabulary.js';
import {wordsOf} from './words.js';

const FAMILY_NAMES = {
  oriental: ['oriental', 'eastern', 'شرقي', 'شرقية'],
  floral: ['floral', 'flowers', 'flowery', 'زهري', 'زهرية', 'زهور', 'أزهار'],
  woody: ['woody', 'woods', 'خشبي', 'خشبية', 'أخشاب'],
};

// These find the notes of an accord. The other accords share their name with a family or a note.
const ACCORD_NAMES = {
  aquatic: ['aquatic', 'fresh', 'مائي', 'منعش'],
  citrus: ['citrus', 'fresh', 'حمضي', 'حمضيات', 'منعش'],
  fruity: ['fruity', 'فاكهي', 'فواكه'],
  powdery: ['powdery', 'بودري'],
  smoky: ['smoky', 'دخاني'],
  spicy: ['spicy', 'spices', 'توابل'],
  sweet: ['sweet', 'حلو'],
};

export const noteIdsOf = product => [
  ...product.topNotes,
  ...product.heartNotes,
  ...product.baseNotes,
];

/**
 * Indexes a catalogue one note or product a step, so that the caller can stop between
 * steps to let the screen draw. The index is the generator's return value.
 */
export function* buildProductIndex(products, notes) {
  const vocabulary = createVocabulary();
  const positionsByScent = new Map();
  const positionsByNoteId = new Map();
  const nameKeys = [];

  for (const family of FAMILIES) {
    FAMILY_NAMES[family].forEach(name =>
      vocabulary.addScent(family, name, true),
    );
    positionsByScent.set(family, []);
  }
  for (const note of notes) {
    const positions = [];
    vocabulary.addNote(note);
    ACCORD_NAMES[note.accord]?.forEach(name =>
      vocabulary.addScent(note, name, false),
    );
    positionsByScent.set(note, positions);
    positionsByNoteId.set(note.id, positions);
    yield;
  }
  for (const [position, product] of products.entries()) {
    const names = [product.name, product.nameAr].map(wordsOf);
    names.forEach(words => vocabulary.addProduct(position, words));
    nameKeys.push(names.map(words => words.join(' ')));
    positionsByScent.get(product.family).push(position);
    // A cached product can name a note that the phone has not fetched yet.
    noteIdsOf(product).forEach(id => positionsByNoteId.get(id)?.push(position));
    yield;
  }
  return {products, vocabulary, positionsByScent, nameKeys};
}

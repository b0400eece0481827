// This folder names its imports in full, so that the benchmark can load it in plain Node.
import {searchKey} from '@fragrance-shop/rules';

// Arabic writes "the", "and", "with" and "for" as part of the next word.
const ARTICLE = /^ال(?=..)/;
const ARTICLE_SO_FAR = /^(?:[وب]?ال|لل)(?=.)/;
const JOINED = /^(?:[وب]ال|لل|و)(?=..)/;
const FEMININE_ENDING = /^(.{3,})ه$/;

export function wordsOf(text) {
  const key = searchKey(text ?? '');
  return key === '' ? [] : key.split(' ');
}

const withoutArticle = word => word.replace(ARTICLE, '');

const withoutJoiner = word => word.replace(JOINED, '');

/** The words that a name is filed under. Only a later word can have "and" joined to it. */
export function filedWords(words) {
  const filed = new Set();
  words.forEach((word, position) => {
    filed.add(withoutArticle(word));
    if (position > 0) {
      filed.add(withoutArticle(withoutJoiner(word)));
    }
  });
  return [...filed];
}

/** A typed word as it stands and, last, without its article. */
export const readingsOf = typed => [
  ...new Set([typed, typed.replace(ARTICLE_SO_FAR, '')]),
];

/** What else a typed word may be when nothing begins with it: "وعود" is عود, "وردة" is ورد. */
export const looserReadingsOf = typed => [
  withoutJoiner(typed),
  readingsOf(typed).at(-1).replace(FEMININE_ENDING, '$1'),
];

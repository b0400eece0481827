import Fuse from 'fuse.js/basic';

// A short word is one slip away from too many others.
const ONE_SLIP_FROM_LENGTH = 4;
const TWO_SLIPS_FROM_LENGTH = 6;
const UNFINISHED_FROM_LENGTH = 7;
const LONGEST_WORD = 24;

function swapsOf(word) {
  return Array.from(
    {length: word.length - 1},
    (_, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2),
  );
}

function closestOf(entries, typed) {
  const slips = typed.length >= TWO_SLIPS_FROM_LENGTH ? 2 : 1;
  const found = new Fuse(
    entries.map(entry => entry.word),
    {
      threshold: slips / typed.length,
      ignoreLocation: true,
      includeScore: true,
      ignoreFieldNorm: true,
      isCaseSensitive: true,
    },
  ).search(typed);
  // A note stays in the running even when some product's name is spelt more nearly.
  const bestScent = found.find(
    ({refIndex}) => entries[refIndex].scents.length > 0,
  );
  return found
    .filter(each => each.score === found[0].score || each === bestScent)
    .map(({refIndex}) => entries[refIndex]);
}

/** The entries of a vocabulary that a misspelt word most likely meant; none if nothing is close. */
export function correctionsOf(typed, vocabulary) {
  const {length} = typed;
  if (
    length < ONE_SLIP_FROM_LENGTH ||
    length > LONGEST_WORD ||
    /\d/.test(typed)
  ) {
    return [];
  }
  const isLong = length >= UNFINISHED_FROM_LENGTH;
  const fits = ({word}) =>
    isLong ? word.length >= length - 2 : Math.abs(word.length - length) <= 1;

  // Fuse counts two swapped letters as two slips, though they are the commonest single one.
  const swapped = swapsOf(typed).flatMap(vocabulary.startingWith).filter(fits);
  if (swapped.length > 0) {
    return swapped;
  }
  const candidates = new Set([
    ...vocabulary.startingWith(typed[0]),
    ...(isLong ? vocabulary.scentEntries : []),
  ]);
  return closestOf([...candidates].filter(fits), typed);
}

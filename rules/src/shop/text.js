// Direction marks, zero-width spaces and blank fillers that come along with pasted text.
// The two joiners (U+200C, U+200D) stay: they shape Arabic letters and emoji.
const INVISIBLE =
  /[\u00ad\u061c\u115f\u1160\u180e\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\u2800\u3164\ufeff\uffa0]/g;
const ONLY_JOINERS = /^(?:\s|\u200c|\u200d)*$/;
const EASTERN_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

function visible(text) {
  const shown = text.replace(INVISIBLE, '').replace(/(?!\s)\p{Cc}/gu, '');
  return ONLY_JOINERS.test(shown) ? '' : shown;
}

/** One line, without invisible marks, outer spaces or runs of spaces. */
export const cleanText = text => visible(text).replace(/\s+/g, ' ').trim();

/** Like cleanText, but keeps line breaks and one blank line between paragraphs. */
export const cleanParagraphs = text =>
  text
    .split(/\r\n?|\n/)
    .map(cleanText)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();

// Both runs of digits start at a multiple of 16.
export const westernDigits = text =>
  text.replace(EASTERN_DIGIT, digit => digit.charCodeAt(0) % 16);

export const characterCount = text => Array.from(text).length;

const PLAIN_WORDS = /^[a-z0-9]+(?: [a-z0-9]+)*$/;
const BEYOND_ASCII_AND_ARABIC = /[^ -~\u0621-\u064a]/;
const MARKS = /[\u0300-\u036f]|[\u064b-\u065f]|\u0670|\u0640|\u200c|\u200d/g;
const APOSTROPHES = /['`\u2018\u2019\u02bc]/g;
const LETTER_VARIANTS = {
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ٱ: 'ا',
  ڤ: 'ف',
  پ: 'ب',
  چ: 'ج',
  œ: 'oe',
  æ: 'ae',
};
const VARIANT = new RegExp(`[${Object.keys(LETTER_VARIANTS).join('')}]`, 'g');

/**
 * Text as search compares it. This runs over the whole catalogue on an engine with no JIT,
 * so the slow Unicode classes are kept for text that needs them.
 */
export function searchKey(text) {
  const lower = text.toLowerCase();
  if (PLAIN_WORDS.test(lower)) {
    return lower;
  }
  // Decomposing splits accents and hamzas from their letters, so they go with the vowel marks.
  const letters = westernDigits(lower.normalize('NFKD').toLowerCase())
    .replace(MARKS, '')
    .replace(APOSTROPHES, '')
    .replace(VARIANT, letter => LETTER_VARIANTS[letter]);
  const spaced = BEYOND_ASCII_AND_ARABIC.test(letters)
    ? letters.replace(INVISIBLE, '').replace(/[^\p{L}\p{N}]+/gu, ' ')
    : letters.replace(/[^a-z0-9\u0621-\u064a]+/g, ' ');
  return spaced.trim();
}

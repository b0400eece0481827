// Staff type a note's name as a heading ("Pink pepper", "فلفل وردي"). These
// turn it into the form that it takes inside a sentence.

// Places and people that name perfume materials, beyond the -ian and -ese ones.
const PROPER_WORDS = new Set(
  `African Amalfi American Assam Atlas Aswan Bourbon Calabria Ceylon Damascus
   Dutch Earl Egypt English Fayoum Florentine French Grasse Greek Grey Guatemalan
   Haiti Himalayan Java Kashmir Madagascar Mai May Mediterranean Mexican Moroccan
   Mysore Nile Omani Paraguayan Peru Provence Rangoon Siam Sichuan Sinai Siwa Somali
   Spanish Taif Texas Thai Tolu Turkish Tuscan Venezuelan Virginia Yemeni`.split(
    /\s+/,
  ),
);
const NATIONALITY = /(ian|ese)$/;
const CAPITALISED_WORD = /\p{Lu}[\p{Ll}']+/gu;
// A lone capital, an acronym or a digit marks a trade name: "Iso E Super".
const TRADE_NAME = /(^|\s)\p{Lu}(\s|$)|\p{L}\p{Lu}|\d/u;
const ASIDE = /\s+\(.*\)$/;

export function englishMidSentence(name) {
  const bare = name.replace(ASIDE, '');
  if (TRADE_NAME.test(bare)) {
    return bare;
  }
  const isPhrase = bare.includes(' ');
  return bare.replace(CAPITALISED_WORD, word =>
    isPhrase && (PROPER_WORDS.has(word) || NATIONALITY.test(word))
      ? word
      : word.toLowerCase(),
  );
}

const ARTICLE = 'ال';
const ARABIC_WORD = /^[\u0621-\u064a]/;
// "Wood of", "flower of" and the like, which leave the article to what follows.
const CONSTRUCT_HEADS = new Set(
  `خشب أخشاب زهر زهرة زهور أزهار ورق ورقة أوراق جذر جذور بذور حب حبة حبوب قشر
   ماء زيت دهن براعم رحيق عصير شمع نسيم`.split(/\s+/),
);

// A noun and its adjectives each take the article ("الفلفل الوردي"); the head
// of a construct never does ("خشب الأرز").
export function arabicMidSentence(name) {
  const words = name.replace(ASIDE, '').split(' ');
  const isDefinite = words.some(word => word.startsWith(ARTICLE));
  if (isDefinite) {
    return words.join(' ');
  }
  const isConstruct = words.length > 1 && CONSTRUCT_HEADS.has(words[0]);
  return words
    .map((word, index) =>
      ARABIC_WORD.test(word) && !(isConstruct && index === 0)
        ? ARTICLE + word
        : word,
    )
    .join(' ');
}

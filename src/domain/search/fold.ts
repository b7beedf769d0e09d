// Letters that Unicode does not split into a base and an accent.
const PLAIN_SPELLINGS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};

// Accents, Hebrew and Arabic vowel points, and invisible marks. Indic vowel signs spell the word, so they stay.
const IGNORED =
  /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u064b-\u065f\ufe00-\ufe0f\p{Cf}]/gu;
const APOSTROPHES = "'’‘ʼʻ`´";
const BETWEEN_WORDS = /[^\p{L}\p{M}\p{N}]/gu;
const NEEDS_FOLDING = /[^a-z0-9 ][\udc00-\udfff]?/g;

// On Hermes `normalize` calls into Java, so each character pays for it once.
const folded = new Map<string, string>();

function foldNew(character: string): string {
  if (APOSTROPHES.includes(character)) {
    return "'";
  }
  const bare = character.normalize('NFKD').toLowerCase().replace(IGNORED, '');
  return PLAIN_SPELLINGS[bare] ?? bare.replace(BETWEEN_WORDS, ' ');
}

function foldCharacter(character: string): string {
  let result = folded.get(character);
  if (result === undefined) {
    result = foldNew(character);
    folded.set(character, result);
  }
  return result;
}

/** Lower case without accents. Any apostrophe becomes `'`, and whatever else parts words becomes a space. */
export function fold(text: string): string {
  return text.toLowerCase().replace(NEEDS_FOLDING, foldCharacter);
}

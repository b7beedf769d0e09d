const PLAIN_NUMBER = /^\+?\d+$/;
const COMMON_PUNCTUATION = /[ ().-]/g;
const ANY_PUNCTUATION = /[\s()./\u2212\p{Pd}\p{Cf}]/gu;
const NOTE = /^\s*\p{L}+:|\([\p{L} ]+\)/gu;
const PAUSE_OR_EXTENSION = /(?:[,;]|(?:extension|ext|[xpw])\d).*/i;
const DIGIT = /\p{Nd}/u;

/** Every script encodes its digits as one run from zero to nine. */
function toAsciiDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(code - before - 1))) {
    before += 1;
  }
  return String(before % 10);
}

/** The digits of a saved number, with its plus. Empty for anything else, such as a `*` service code. */
export function dialText(text: string): string {
  const common = text.replace(COMMON_PUNCTUATION, '');
  if (PLAIN_NUMBER.test(common)) {
    return common;
  }
  const cleaned = text
    .normalize('NFKC')
    .replace(NOTE, '')
    .replace(ANY_PUNCTUATION, '')
    .replace(/\p{Nd}/gu, toAsciiDigit)
    .replace(PAUSE_OR_EXTENSION, '');
  return PLAIN_NUMBER.test(cleaned) ? cleaned : '';
}

/** The same in every spelling of a number, and far cheaper than parsing it. */
export function lastDigits(text: string): string {
  return dialText(text).slice(-6);
}

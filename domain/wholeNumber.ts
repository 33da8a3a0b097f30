/** Code points of the digit zero: ASCII, Arabic-Indic, Persian, Devanagari and full-width. */
const ZERO_CODE_POINTS = [0x30, 0x660, 0x6f0, 0x966, 0xff10];
/** White space, and the direction marks that right-to-left keyboards insert. */
const IGNORED_CHARACTERS = /[\s\u200e\u200f\u061c]/g;

/** Reads a whole number as any keyboard types it. Returns null for anything else. */
export function parseWholeNumber(text: string): number | null {
  const characters = [...text.replace(IGNORED_CHARACTERS, '')];
  if (characters.length === 0) return null;

  let value = 0;
  for (const character of characters) {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    if (zero === undefined) return null;
    value = value * 10 + codePoint - zero;
  }
  return value;
}

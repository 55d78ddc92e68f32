import { splitGraphemes } from 'unicode-segmenter/grapheme';

const VISIBLE_CHARACTER = /[^\s\p{Cf}\p{Default_Ignorable_Code_Point}]/u;
const TAMIL_DIGIT_ZERO = 0x0be6;

/** Returns text as the server will store it: NFC, trimmed, and empty when nothing in it is visible. */
export function normalizeText(text: string): string {
  return VISIBLE_CHARACTER.test(text) ? text.normalize('NFC').trim() : '';
}

/** Counts code points after normalisation, as the server's limits do. */
export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}

/** Shortens text to maxLength characters without separating a Tamil letter from its vowel sign. */
export function truncateText(text: string, maxLength: number): string {
  let truncated = '';
  let length = 0;
  for (const grapheme of splitGraphemes(normalizeText(text))) {
    length += Array.from(grapheme).length;
    if (length > maxLength) break;
    truncated += grapheme;
  }
  return truncated;
}

export function containsTamil(text: string): boolean {
  return /[\u0B80-\u0BFF]/.test(text);
}

/** Converts full-width characters and Tamil digits to ASCII, and drops the invisible marks that pasting adds. */
export function convertToPlainText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[௦-௯]/g, (digit) => String(digit.charCodeAt(0) - TAMIL_DIGIT_ZERO))
    .replace(/\p{Cf}/gu, '')
    .trim();
}

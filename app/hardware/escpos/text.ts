import { encode } from 'iconv-lite';

const REPLACEMENT_CHARACTER = '?';

// GBK lacks most of these, and older firmware with only GB2312 lacks the rest.
const SUBSTITUTIONS: Record<string, string> = {
  '\t': ' ',
  '\n': ' ',
  '\u00a0': ' ',
  '\u202f': ' ',
  '¥': '￥',
  '–': '-',
  '−': '-',
};

/** Control characters, zero-width and directional marks, variation selectors and the byte order mark. */
const INVISIBLE_RANGES = [
  [0x00, 0x1f],
  [0x7f, 0x9f],
  [0x200b, 0x200f],
  [0x2028, 0x202e],
  [0xfe00, 0xfe0f],
  [0xfeff, 0xfeff],
] as const;
const PRIVATE_USE_RANGE = [0xe000, 0xf8ff] as const;

// A run of spaces, a Latin word or one Chinese character. Chinese punctuation stays with the text that it belongs to.
const WRAP_TOKEN_PATTERN = / +|[（“《￥]*(?:[!-~]+|[^ ])[，。、；：！？）”》]*/g;

function isInRange(codePoint: number, [first, last]: readonly [number, number]): boolean {
  return codePoint >= first && codePoint <= last;
}

function sanitizeCharacter(character: string): string {
  const substitution = SUBSTITUTIONS[character];
  if (substitution) {
    return substitution;
  }
  const codePoint = character.charCodeAt(0);
  if (INVISIBLE_RANGES.some((range) => isInRange(codePoint, range))) {
    return '';
  }
  if (codePoint < 0x80) {
    return character;
  }
  const isGbk = character.length === 1 && encode(character, 'gbk').length === 2;
  return isGbk && !isInRange(codePoint, PRIVATE_USE_RANGE) ? character : REPLACEMENT_CHARACTER;
}

/**
 * Reduces `text` to printable ASCII and two-byte GBK characters, which the other functions here require.
 * A control character in a product name would otherwise run as a printer command.
 */
export function sanitizeText(text: string): string {
  return Array.from(text, sanitizeCharacter).join('');
}

export function encodeText(sanitizedText: string): number[] {
  return Array.from(encode(sanitizedText, 'gbk'));
}

export function countColumns(sanitizedText: string): number {
  return Array.from(sanitizedText).reduce((sum, character) => sum + (character <= '~' ? 1 : 2), 0);
}

/** Breaks between Latin words or Chinese characters, and inside a word only if it exceeds `columnCount`. */
export function wrapText(sanitizedText: string, columnCount: number): string[] {
  const tokens = (sanitizedText.trim().match(WRAP_TOKEN_PATTERN) ?? []).flatMap((token) =>
    countColumns(token) > columnCount ? Array.from(token) : [token]
  );
  const lines: string[] = [];
  let line = '';
  for (const token of tokens) {
    if (countColumns(line + token) > columnCount) {
      lines.push(line.trimEnd());
      line = '';
    }
    line = (line + token).trimStart();
  }
  return [...lines, line];
}

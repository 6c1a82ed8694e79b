/** Parses space-separated hexadecimal bytes, such as `1B 40`. */
export function parseHex(hex: string): Uint8Array {
  return Uint8Array.from(hex.split(' '), (digits) => parseInt(digits, 16));
}

export function formatHex(bytes: ArrayLike<number>): string {
  return Array.from(bytes, (byte) => byte.toString(16).toUpperCase().padStart(2, '0')).join(' ');
}

export function encodeAscii(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

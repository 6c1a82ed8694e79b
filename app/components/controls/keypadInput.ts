export const BACKSPACE_KEY = 'backspace';

export interface KeypadFormat {
  decimalPlaces: number;
  maxIntegerDigits: number;
}

/** Returns `text` after pressing `key`. A key that would leave the format is ignored. */
export function applyKey(text: string, key: string, { decimalPlaces, maxIntegerDigits }: KeypadFormat): string {
  if (key === BACKSPACE_KEY) {
    return text.slice(0, -1);
  }
  if (key === '.') {
    return text.includes('.') || decimalPlaces === 0 ? text : `${text || '0'}.`;
  }
  const nextText = text === '0' ? key : text + key;
  const [integerPart = '', fractionPart = ''] = nextText.split('.');
  return integerPart.length > maxIntegerDigits || fractionPart.length > decimalPlaces ? text : nextText;
}

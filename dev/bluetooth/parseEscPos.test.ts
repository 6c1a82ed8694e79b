import { parseHex } from './bytes';
import { parseEscPos } from './parseEscPos';

describe('parseEscPos', () => {
  it.each([
    ['an unknown command', '1B 40 1B 21 30', 'Unknown command 1B 21 30 at offset 2'],
    ['an invalid parameter', '1B 61 07', 'Invalid parameter 07'],
    ['a command inside a line', '41 1B 45 01 0A', 'outside printable ASCII'],
    ['a four-byte character', '1C 26 81 30 84 36 0A', 'outside printable ASCII'],
    ['Chinese text without Chinese mode', '1B 40 BD EF 0A', 'precedes the FS & command'],
  ])('rejects %s', (_name, hex, message) => {
    expect(() => parseEscPos(parseHex(hex))).toThrow(message);
  });

  it.each(['41 0A BD', '41 0A 1B', '41 0A 1D 56 42'])('keeps the complete lines of the truncated job %s', (hex) => {
    expect(parseEscPos(parseHex(hex))).toMatchObject({ lines: [{ text: 'A' }], isCut: false });
  });
});

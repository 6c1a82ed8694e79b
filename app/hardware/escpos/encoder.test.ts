import fc from 'fast-check';

import { COLUMN_COUNTS, PAPER_WIDTHS_MM, type PaperWidthMm, type PrintBlock } from './document';
import { encodeDocument } from './encoder';
import { formatHex } from '../../../dev/bluetooth/bytes';
import { parseEscPos } from '../../../dev/bluetooth/parseEscPos';

const PROPERTY_OPTIONS = { seed: 58, numRuns: 200 };
const JOB_START = '1B 40 1C 26';
const JOB_END = '1B 64 04 1D 56 42 00';

function encodeHex(...blocks: PrintBlock[]): string {
  return formatHex(encodeDocument(blocks, { paperWidthMm: 58 }));
}

function printLines(block: PrintBlock, paperWidthMm: PaperWidthMm = 58): string[] {
  return parseEscPos(encodeDocument([block], { paperWidthMm })).lines.map((line) => line.text);
}

describe('commands', () => {
  it('encloses GBK text between initialization and the cut', () => {
    expect(encodeHex({ type: 'text', text: '鲜果小店' })).toBe(`${JOB_START} CF CA B9 FB D0 A1 B5 EA 0A ${JOB_END}`);
  });

  it('sends the full-width yuan sign for ¥12.50', () => {
    expect(encodeHex({ type: 'text', text: '¥12.50' })).toBe(`${JOB_START} A3 A4 31 32 2E 35 30 0A ${JOB_END}`);
  });

  it('sets a style before its line and resets it before the next', () => {
    const hex = encodeHex(
      { type: 'text', text: 'A', isCentered: true, isBold: true, size: 'large' },
      { type: 'text', text: 'B' }
    );

    expect(hex).toBe(`${JOB_START} 1B 61 01 1B 45 01 1D 21 11 41 0A 1B 61 00 1B 45 00 1D 21 00 42 0A ${JOB_END}`);
  });

  it('opens the drawer before the text', () => {
    const bytes = encodeDocument([{ type: 'text', text: 'A' }], { paperWidthMm: 80, shouldOpenDrawer: true });

    expect(formatHex(bytes)).toBe(`${JOB_START} 1B 70 00 32 FA 41 0A ${JOB_END}`);
  });
});

describe('text', () => {
  it.each([
    ['a drawer command', 'Tea\x1bp\x002', 'Teap2'],
    ['a no-break space', 'a\u00a0b', 'a b'],
    ['an emoji with a variation selector', '爱❤️心😀', '爱?心?'],
    ['a character outside GBK', '𠮷野家', '?野家'],
    ['the one-byte euro sign', '€5', '?5'],
    ['a minus sign', '−5', '-5'],
    ['a trail byte in the ASCII range', '镕', '镕'],
  ])('prints %s safely', (_name, text, expected) => {
    expect(printLines({ type: 'text', text })).toEqual([expected]);
  });

  it.each([
    [
      'Latin text between words',
      'Balances never expire and can be returned',
      ['Balances never expire and can be', 'returned'],
    ],
    ['Chinese text without splitting a character', `A${'镕'.repeat(16)}`, [`A${'镕'.repeat(15)}`, '镕']],
    ['Chinese punctuation with its character', `${'果'.repeat(16)}。`, ['果'.repeat(15), '果。']],
    ['a word longer than the line', 'x'.repeat(40), ['x'.repeat(32), 'x'.repeat(8)]],
    ['at line breaks', 'one\r\n\ntwo', ['one', '', 'two']],
  ])('wraps %s', (_name, text, expected) => {
    expect(printLines({ type: 'text', text })).toEqual(expected);
  });

  it('wraps large text at half the columns', () => {
    expect(printLines({ type: 'text', text: '果'.repeat(9), size: 'large' })).toEqual(['果'.repeat(8), '果']);
  });
});

describe('rows', () => {
  it.each<[PaperWidthMm, number]>([
    [58, 21],
    [80, 37],
  ])('right-aligns the value on %i mm paper', (paperWidthMm, spaceCount) => {
    expect(printLines({ type: 'row', label: '合计', value: '¥12.50' }, paperWidthMm)).toEqual([
      `合计${' '.repeat(spaceCount)}￥12.50`,
    ]);
  });

  it('moves the figures below a name that leaves no room', () => {
    expect(
      printLines({ type: 'item', name: '新疆阿克苏冰糖心苹果', detail: '0.456kg x 10.00', amount: '4.56' })
    ).toEqual(['新疆阿克苏冰糖心苹果', '        0.456kg x 10.00     4.56']);
  });
});

describe('any document', () => {
  const character = fc.oneof(fc.ascii(), fc.char16bits(), fc.fullUnicode(), fc.constantFrom(...'镕果，。（ ¥'));
  const text = fc.stringOf(character, { maxLength: 80, size: 'max' });
  const size = fc.constantFrom('normal' as const, 'tall' as const, 'large' as const);
  const block: fc.Arbitrary<PrintBlock> = fc.oneof(
    fc.record({ type: fc.constant('text' as const), text, size, isCentered: fc.boolean(), indentColumns: fc.nat(2) }),
    fc.record({ type: fc.constant('row' as const), label: text, value: text, size }),
    fc.record({ type: fc.constant('item' as const), name: text, detail: text, amount: text })
  );
  const paperWidth = fc.constantFrom(...PAPER_WIDTHS_MM);

  it('has only known commands and never opens the drawer', () => {
    const property = fc.property(fc.array(block, { maxLength: 3 }), paperWidth, (blocks, paperWidthMm) => {
      expect(parseEscPos(encodeDocument(blocks, { paperWidthMm }))).toMatchObject({
        isDrawerOpened: false,
        isCut: true,
      });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('has no line wider than the paper', () => {
    const property = fc.property(block, paperWidth, (printBlock, paperWidthMm) => {
      const { lines } = parseEscPos(encodeDocument([printBlock], { paperWidthMm }));

      const widths = lines.map((line) => line.columnCount * line.widthScale);
      expect(Math.max(...widths)).toBeLessThanOrEqual(COLUMN_COUNTS[paperWidthMm]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps every printable character in order', () => {
    const printableText = fc.stringOf(fc.constantFrom(...'ab1. 镕果，。（￥'), { maxLength: 120, size: 'max' });
    const property = fc.property(printableText, printableText, (label, value) => {
      const printedText = printLines({ type: 'row', label, value }).join('');

      expect(printedText.replace(/ /g, '')).toBe((label + value).replace(/ /g, ''));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

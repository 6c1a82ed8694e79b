import { COLUMN_COUNTS, type PaperWidthMm, type PrintBlock } from './document';
import { layOutBlocks, type PrintLine } from './layout';
import { encodeText } from './text';

const ESC = 0x1b;
const FS = 0x1c;
const GS = 0x1d;
const LINE_FEED = 0x0a;

const INITIALIZE = [ESC, 0x40];
const ENABLE_CHINESE_MODE = [FS, 0x26];
// Connector 0, 100 ms on, 500 ms off.
const OPEN_DRAWER = [ESC, 0x70, 0x00, 0x32, 0xfa];
// Printers without a cutter need the feed to move the last line past the tear bar.
const FEED_FOUR_LINES = [ESC, 0x64, 0x04];
const CUT = [GS, 0x56, 0x42, 0x00];

// `GS !` scales Chinese characters too, whereas `ESC !` scales only ASCII on some printers.
const SIZE_VALUES = { normal: 0x00, tall: 0x01, large: 0x11 };

export interface EncodeOptions {
  paperWidthMm: PaperWidthMm;
  shouldOpenDrawer?: boolean;
}

function encodeStyleChange(previousLine: PrintLine | undefined, line: PrintLine): number[] {
  const size = line.size ?? 'normal';
  return [
    ...(!previousLine?.isCentered === !line.isCentered ? [] : [ESC, 0x61, line.isCentered ? 1 : 0]),
    ...(!previousLine?.isBold === !line.isBold ? [] : [ESC, 0x45, line.isBold ? 1 : 0]),
    ...((previousLine?.size ?? 'normal') === size ? [] : [GS, 0x21, SIZE_VALUES[size]]),
  ];
}

/** Opens the cash drawer without feeding paper. */
export function encodeDrawerPulse(): Uint8Array {
  return Uint8Array.from([...INITIALIZE, ...OPEN_DRAWER]);
}

export function encodeDocument(blocks: PrintBlock[], { paperWidthMm, shouldOpenDrawer }: EncodeOptions): Uint8Array {
  const lines = layOutBlocks(blocks, COLUMN_COUNTS[paperWidthMm]);
  return Uint8Array.from([
    ...INITIALIZE,
    ...ENABLE_CHINESE_MODE,
    // The drawer opens first, so the clerk can give change while the receipt prints.
    ...(shouldOpenDrawer ? OPEN_DRAWER : []),
    ...lines.flatMap((line, index) => [
      ...encodeStyleChange(lines[index - 1], line),
      ...encodeText(line.text),
      LINE_FEED,
    ]),
    ...FEED_FOUR_LINES,
    ...CUT,
  ]);
}

import { formatHex } from './bytes';

export interface PrintedLine {
  text: string;
  /** The line's width in Font A columns, before scaling. */
  columnCount: number;
  alignment: 'left' | 'center' | 'right';
  isBold: boolean;
  widthScale: number;
  heightScale: number;
}

export interface Printout {
  lines: PrintedLine[];
  isDrawerOpened: boolean;
  /** False if the job ended before its cut command, as it does when the link drops. */
  isCut: boolean;
}

type LineStyle = Omit<PrintedLine, 'text' | 'columnCount'>;

interface PrinterState extends Printout {
  style: LineStyle;
  isChineseMode: boolean;
}

interface Command {
  prefix: number[];
  parameterCount: number;
  apply(state: PrinterState, parameter: number): void;
}

const LINE_FEED = 0x0a;
const DEFAULT_STYLE: LineStyle = { alignment: 'left', isBold: false, widthScale: 1, heightScale: 1 };
const ALIGNMENTS: Record<number, Partial<LineStyle>> = {
  0: { alignment: 'left' },
  1: { alignment: 'center' },
  2: { alignment: 'right' },
};
const WEIGHTS: Record<number, Partial<LineStyle>> = { 0: { isBold: false }, 1: { isBold: true } };
const SIZES: Record<number, Partial<LineStyle>> = {
  0x00: { widthScale: 1, heightScale: 1 },
  0x01: { widthScale: 1, heightScale: 2 },
  0x10: { widthScale: 2, heightScale: 1 },
  0x11: { widthScale: 2, heightScale: 2 },
};

function createStyleCommand(prefix: number[], styles: Record<number, Partial<LineStyle>>): Command {
  return {
    prefix,
    parameterCount: 1,
    apply(state, parameter) {
      if (!styles[parameter]) {
        throw new Error(`Invalid parameter ${formatHex([parameter])} for command ${formatHex(prefix)}`);
      }
      state.style = { ...state.style, ...styles[parameter] };
    },
  };
}

function createStateCommand(prefix: number[], parameterCount: number, change: Partial<PrinterState>): Command {
  return { prefix, parameterCount, apply: (state) => Object.assign(state, change) };
}

const COMMANDS: Command[] = [
  createStateCommand([0x1b, 0x40], 0, { style: DEFAULT_STYLE, isChineseMode: false }),
  createStateCommand([0x1c, 0x26], 0, { isChineseMode: true }),
  createStateCommand([0x1b, 0x70], 3, { isDrawerOpened: true }),
  createStateCommand([0x1b, 0x64], 1, {}),
  createStateCommand([0x1d, 0x56, 0x42], 1, { isCut: true }),
  createStyleCommand([0x1b, 0x61], ALIGNMENTS),
  createStyleCommand([0x1b, 0x45], WEIGHTS),
  createStyleCommand([0x1d, 0x21], SIZES),
];

function decodeLine(bytes: number[], state: PrinterState): PrintedLine {
  // TextDecoder shares no code with the encoder's library.
  const text = new TextDecoder('gb18030', { fatal: true }).decode(Uint8Array.from(bytes));
  const characters = Array.from(text);
  const wideCount = characters.filter((character) => character > '~').length;
  if (characters.some((character) => character < ' ') || characters.length + wideCount !== bytes.length) {
    throw new Error(`Line has bytes outside printable ASCII and two-byte GBK: ${formatHex(bytes)}`);
  }
  if (wideCount > 0 && !state.isChineseMode) {
    throw new Error(`Two-byte text precedes the FS & command: ${text}`);
  }
  return { text, columnCount: bytes.length, ...state.style };
}

/** Interprets one job as a printer would. Throws on an unknown command and on text that a printer would garble. */
export function parseEscPos(job: ArrayLike<number>): Printout {
  const bytes = Array.from(job);
  const state: PrinterState = {
    lines: [],
    isDrawerOpened: false,
    isCut: false,
    style: DEFAULT_STYLE,
    isChineseMode: false,
  };
  let offset = 0;
  while (offset < bytes.length) {
    const firstByte = bytes[offset] ?? 0;
    if (firstByte >= 0x20 || firstByte === LINE_FEED) {
      const lineEnd = bytes.indexOf(LINE_FEED, offset);
      if (lineEnd < 0) {
        break;
      }
      state.lines.push(decodeLine(bytes.slice(offset, lineEnd), state));
      offset = lineEnd + 1;
      continue;
    }
    const head = bytes.slice(offset, offset + 3);
    // A prefix that the end of the job truncates still matches, and the length check below stops the loop.
    const command = COMMANDS.find(({ prefix }) => prefix.every((byte, index) => (head[index] ?? byte) === byte));
    if (!command) {
      throw new Error(`Unknown command ${formatHex(head)} at offset ${offset}`);
    }
    const parameter = bytes[offset + command.prefix.length] ?? 0;
    offset += command.prefix.length + command.parameterCount;
    if (offset <= bytes.length) {
      command.apply(state, parameter);
    }
  }
  return { lines: state.lines, isDrawerOpened: state.isDrawerOpened, isCut: state.isCut };
}

/** Returns a job's text with runs of spaces collapsed, so a row reads `Change 7.50`. */
export function getPrintedText(job: ArrayLike<number>): string {
  const { lines } = parseEscPos(job);
  return lines.map(({ text }) => text.trim().replace(/ +/g, ' ')).join('\n');
}

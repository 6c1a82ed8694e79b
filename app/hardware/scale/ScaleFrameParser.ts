import { parseWeightGrams, type ScaleReading } from './reading';

// The longest frame, family C, has 22 bytes.
const MAX_BUFFER_BYTES = 32;
// A bridge set to 8 data bits passes on the parity bit of a scale that sends 7.
export const DATA_BITS_MASK = 0x7f;

/** Each pattern captures status, value and unit. Fixed field widths reject a frame that lost a byte. */
const LINE_FRAME_PATTERNS = [
  /(ST|US|OL|UL),(?:GS|NT),(.{8}),?(..)\r\n$/, // A and A2
  /(ST|US|OL),([+-].{8})(...)\r\n$/, // B
  /(ST|US|OL),(?:GS|NT),[\s\S]{2},(.{8}) (..)\r\n$/, // C
];

const FAMILY_D_HEADER = '\x01\x02';
const FAMILY_D_TRAILER = '\x03\x04';
const FAMILY_D_BODY_PATTERN = /^([SUF])([ -][ \d.]{5,6})([A-Za-z]{1,2})[\s\S]$/;

const STATUSES: Record<string, ScaleReading['status']> = { ST: 'stable', S: 'stable', US: 'unstable', U: 'unstable' };

/** Published frames XOR status through unit. The Aclas OS2 manual includes the header too. */
type ChecksumRule = 'body' | 'headerAndBody';

function createReading([, statusCode = '', value = '', unit = '']: RegExpExecArray): ScaleReading | null {
  const status = STATUSES[statusCode] ?? 'outOfRange';
  if (status === 'outOfRange') {
    return { status };
  }
  const weightGrams = parseWeightGrams(value, unit);
  return weightGrams === null ? null : { status, weightGrams };
}

function computeXor(bytes: string): number {
  return Array.from(bytes).reduce((checksum, byte) => checksum ^ byte.charCodeAt(0), 0);
}

/** `body` ends with its checksum byte, so a valid range has an XOR of 0. */
function findChecksumRule(body: string): ChecksumRule | null {
  if (computeXor(body) === 0) {
    return 'body';
  }
  return computeXor(FAMILY_D_HEADER + body) === 0 ? 'headerAndBody' : null;
}

/** Extracts readings of frame families A, A2, B, C and D from the notifications of one link. */
export class ScaleFrameParser {
  /** One character per byte. */
  private buffer = '';
  private previousChecksumRule: ChecksumRule | null = null;
  private selectedChecksumRule: ChecksumRule | null = null;

  /** Tests for a frame after each byte, so the result does not depend on where notifications split the stream. */
  pushBytes(bytes: Uint8Array): ScaleReading[] {
    const readings: ScaleReading[] = [];
    for (const byte of bytes) {
      this.buffer = (this.buffer + String.fromCharCode(byte & DATA_BITS_MASK)).slice(-MAX_BUFFER_BYTES);
      const match = this.matchLineFrame() ?? this.matchFamilyDFrame();
      const reading = match && createReading(match);
      if (reading) {
        readings.push(reading);
        this.buffer = '';
      }
    }
    return readings;
  }

  private matchLineFrame(): RegExpExecArray | null {
    if (!this.buffer.endsWith('\r\n')) {
      return null;
    }
    return LINE_FRAME_PATTERNS.map((pattern) => pattern.exec(this.buffer)).find(Boolean) ?? null;
  }

  private matchFamilyDFrame(): RegExpExecArray | null {
    const headerIndex = this.buffer.lastIndexOf(FAMILY_D_HEADER);
    if (headerIndex < 0 || !this.buffer.endsWith(FAMILY_D_TRAILER)) {
      return null;
    }
    const body = this.buffer.slice(headerIndex + FAMILY_D_HEADER.length, -FAMILY_D_TRAILER.length);
    const match = FAMILY_D_BODY_PATTERN.exec(body);
    return match && this.verifyChecksum(body) ? match : null;
  }

  /** Two consecutive frames select the device's rule, because always accepting both would miss some errors. */
  private verifyChecksum(body: string): boolean {
    const rule = findChecksumRule(body);
    if (this.selectedChecksumRule) {
      return rule === this.selectedChecksumRule;
    }
    if (rule === this.previousChecksumRule) {
      this.selectedChecksumRule = rule;
    }
    this.previousChecksumRule = rule;
    return rule !== null;
  }
}

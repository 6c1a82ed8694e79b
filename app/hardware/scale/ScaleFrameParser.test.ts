import fc from 'fast-check';

import { getSellableGrams, type ScaleReading } from './reading';
import { ScaleFrameParser } from './ScaleFrameParser';
import { encodeAscii, parseHex } from '../../../dev/bluetooth/bytes';
import { SCALE_VECTORS } from '../../../dev/bluetooth/scaleVectors';

const PROPERTY_OPTIONS = { seed: 456 };
const STABLE_456_GRAMS = { status: 'stable', weightGrams: 456 };
const FAMILY_A_FRAME = encodeAscii('ST,GS,+  0.456kg\r\n');
const BODY_CHECKSUM_FRAME = parseHex('01 02 53 20 30 30 2E 34 38 38 6B 67 65 03 04');
const HEADER_CHECKSUM_FRAME = parseHex('01 02 53 20 30 30 2E 34 35 36 6B 67 65 03 04');

function parseNotifications(...notifications: Uint8Array[]): ScaleReading[] {
  const parser = new ScaleFrameParser();
  return notifications.flatMap((bytes) => parser.pushBytes(bytes));
}

describe('ScaleFrameParser', () => {
  it.each(SCALE_VECTORS)('handles %s at every split offset', (_name, hex, expected) => {
    const bytes = parseHex(hex);

    for (let offset = 0; offset <= bytes.length; offset += 1) {
      expect(parseNotifications(bytes.slice(0, offset), bytes.slice(offset))).toEqual(expected);
    }
  });

  it.each(SCALE_VECTORS)('handles %s with the parity bit set', (_name, hex, expected) => {
    expect(parseNotifications(parseHex(hex).map((byte) => byte | 0x80))).toEqual(expected);
  });

  it('reports nothing before the last byte of a frame', () => {
    expect(parseNotifications(FAMILY_A_FRAME.slice(0, -1))).toEqual([]);
  });

  it.each([
    ['ST,GS,+  1.005lb\r\n', [STABLE_456_GRAMS]],
    ['ST,GS,-  0.000kg\r\n', [{ status: 'stable', weightGrams: 0 }]],
    ['UL,GS,--------,kg\r\n', [{ status: 'outOfRange' }]],
    ['ST,GS,+  0.456oz\r\n', []],
    ['ST,GS,+ 0.4.56kg\r\n', []],
    ['ST,GS,\r\x8a,   0.456 kg\r\n', [STABLE_456_GRAMS]],
  ])('parses %j as %j', (frame, expected) => {
    expect(parseNotifications(encodeAscii(frame))).toEqual(expected);
  });

  it('rejects the other checksum rule once two frames have selected one', () => {
    const readings = parseNotifications(BODY_CHECKSUM_FRAME, BODY_CHECKSUM_FRAME, HEADER_CHECKSUM_FRAME);

    expect(readings.map(getSellableGrams)).toEqual([488, 488]);
  });

  it('does not select a checksum rule from a single frame', () => {
    const readings = parseNotifications(HEADER_CHECKSUM_FRAME, BODY_CHECKSUM_FRAME);

    expect(readings.map(getSellableGrams)).toEqual([456, 488]);
  });

  it.each(SCALE_VECTORS)('never reports another weight when %s loses a byte', (_name, hex, expected) => {
    const bytes = parseHex(hex);

    for (let lostIndex = 0; lostIndex < bytes.length; lostIndex += 1) {
      const readings = parseNotifications(bytes.filter((_byte, index) => index !== lostIndex));
      expect(expected).toEqual(expect.arrayContaining(readings));
    }
  });

  it('reads the frame that follows arbitrary bytes', () => {
    const property = fc.property(fc.uint8Array({ maxLength: 200, size: 'max' }), (noise) => {
      expect(parseNotifications(noise, FAMILY_A_FRAME)).toEqual([STABLE_456_GRAMS]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('reads any series of weights at any notification size', () => {
    const weights = fc.array(fc.integer({ min: 0, max: 999_999 }));
    const property = fc.property(weights, fc.integer({ min: 1, max: 60 }), (weightsGrams, size) => {
      const frames = weightsGrams.map((grams) => `ST,GS,+${(grams / 1000).toFixed(3).padStart(7)}kg\r\n`);
      const notifications = frames.join('').match(new RegExp(`[^]{1,${size}}`, 'g')) ?? [];

      expect(parseNotifications(...notifications.map(encodeAscii))).toEqual(
        weightsGrams.map((weightGrams) => ({ status: 'stable', weightGrams }))
      );
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('getSellableGrams', () => {
  it.each<[ScaleReading | null, number | null]>([
    [{ status: 'stable', weightGrams: 456 }, 456],
    [{ status: 'stable', weightGrams: 0 }, null],
    [{ status: 'stable', weightGrams: -20 }, null],
    [{ status: 'unstable', weightGrams: 450 }, null],
    [{ status: 'outOfRange' }, null],
    [null, null],
  ])('maps %j to %j', (reading, expected) => {
    expect(getSellableGrams(reading)).toBe(expected);
  });
});

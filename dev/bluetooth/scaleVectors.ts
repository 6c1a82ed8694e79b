import type { ScaleReading } from '@/hardware/scale/reading';

/** Scale output in hexadecimal, with the readings that it holds. */
export const SCALE_VECTORS: [name: string, hex: string, expected: ScaleReading[]][] = [
  [
    'family A, a stable gross weight',
    '53 54 2C 47 53 2C 2B 20 20 30 2E 34 35 36 6B 67 0D 0A',
    [{ status: 'stable', weightGrams: 456 }],
  ],
  [
    'family A, an unstable weight',
    '55 53 2C 47 53 2C 2B 20 20 30 2E 34 35 30 6B 67 0D 0A',
    [{ status: 'unstable', weightGrams: 450 }],
  ],
  [
    'family A, a negative net weight',
    '53 54 2C 4E 54 2C 2D 20 20 30 2E 30 32 30 6B 67 0D 0A',
    [{ status: 'stable', weightGrams: -20 }],
  ],
  ['family A, an overload', '4F 4C 2C 47 53 2C 2B 39 39 39 2E 39 39 39 6B 67 0D 0A', [{ status: 'outOfRange' }]],
  [
    'family A, grams with a fraction',
    '53 54 2C 47 53 2C 20 20 20 32 34 35 2E 36 20 67 0D 0A',
    [{ status: 'stable', weightGrams: 246 }],
  ],
  [
    'family A2, a comma before the unit',
    '53 54 2C 4E 54 2C 20 20 20 31 2E 32 35 30 2C 6B 67 0D 0A',
    [{ status: 'stable', weightGrams: 1250 }],
  ],
  [
    'family B, a zero-padded weight',
    '53 54 2C 2B 30 30 30 31 2E 32 33 34 20 6B 67 0D 0A',
    [{ status: 'stable', weightGrams: 1234 }],
  ],
  ['family B, a piece count', '51 54 2C 2B 30 30 30 30 31 32 33 34 20 50 43 0D 0A', []],
  [
    'family C, a binary lamp byte',
    '53 54 2C 47 53 2C 31 E4 2C 20 20 20 30 2E 34 35 36 20 6B 67 0D 0A',
    [{ status: 'stable', weightGrams: 456 }],
  ],
  [
    'family D, a frame after ACK',
    '06 01 02 53 20 30 30 2E 34 38 38 6B 67 65 03 04',
    [{ status: 'stable', weightGrams: 488 }],
  ],
  [
    'family D, an uppercase unit',
    '06 01 02 53 20 20 30 2E 33 31 36 4B 47 75 03 04',
    [{ status: 'stable', weightGrams: 316 }],
  ],
  ['family D, a zero weight', '01 02 53 20 30 30 2E 30 30 30 6B 67 61 03 04', [{ status: 'stable', weightGrams: 0 }]],
  [
    'family D, an unstable negative weight',
    '01 02 55 2D 30 30 2E 30 32 30 6B 67 68 03 04',
    [{ status: 'unstable', weightGrams: -20 }],
  ],
  ['family D, an overload', '01 02 46 20 30 30 2E 30 30 30 6B 67 74 03 04', [{ status: 'outOfRange' }]],
  [
    'family D, a weight in jin',
    '01 02 53 20 30 30 2E 39 31 32 53 4A 7E 03 04',
    [{ status: 'stable', weightGrams: 456 }],
  ],
  [
    'family D, a checksum that includes the header',
    '01 02 53 20 30 30 2E 34 35 36 6B 67 65 03 04',
    [{ status: 'stable', weightGrams: 456 }],
  ],
  ['family D, a wrong checksum', '01 02 53 20 30 30 2E 34 35 37 6B 67 66 03 04', []],
  ['family E, an unsupported stable frame', '02 2D 30 20 30 30 30 34 35 36 30 30 30 30 30 30 0D 25', []],
  ['family E, an unsupported unstable frame', '02 2D 3B 20 30 30 30 30 32 30 30 30 30 30 30 30 0D 27', []],
  ['family F, an unsupported weight reply', '02 30 30 2E 34 35 36 0D', []],
  ['family F, an unsupported status reply', '02 3F 41 0D', []],
  [
    'family G, a frame without a stable flag',
    '02 20 20 30 2E 30 31 32 20 4B 47 20 20 20 20 30 2E 30 30 20 20 20 20 30 2E 30 30 0D 0A',
    [],
  ],
  ['family SIG, a measurement without a stable flag', '00 5B 00', []],
  ['family SIG, a failed measurement', '00 FF FF', []],
  [
    'family A, a partial first frame',
    '35 36 6B 67 0D 0A 55 53 2C 47 53 2C 2B 20 20 30 2E 34 35 30 6B 67 0D 0A 53 54 2C 47 53 2C 2B 20 20 30 2E 34 35 36 6B 67 0D 0A',
    [
      { status: 'unstable', weightGrams: 450 },
      { status: 'stable', weightGrams: 456 },
    ],
  ],
];

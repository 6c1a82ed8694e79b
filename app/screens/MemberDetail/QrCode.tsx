import createQrCode from 'qrcode-generator';
import Svg, { Path, Rect } from 'react-native-svg';

import { themes } from '@/config/theme';

const QUIET_ZONE_MODULES = 4;
const AUTOMATIC_VERSION = 0;

// Scanners expect dark modules on a light ground, in either theme.
const { background, text } = themes.light.colors;

export function QrCode({ value, size, label }: { value: string; size: number; label: string }) {
  const qrCode = createQrCode(AUTOMATIC_VERSION, 'Q');
  qrCode.addData(value);
  qrCode.make();
  const indexes = Array.from({ length: qrCode.getModuleCount() }, (_module, index) => index);
  const path = indexes
    .flatMap((row) =>
      indexes.filter((column) => qrCode.isDark(row, column)).map((column) => `M${column} ${row}h1v1h-1z`)
    )
    .join('');
  const origin = -QUIET_ZONE_MODULES;
  const width = indexes.length + 2 * QUIET_ZONE_MODULES;
  return (
    <Svg role="img" aria-label={label} width={size} height={size} viewBox={`${origin} ${origin} ${width} ${width}`}>
      <Rect x={origin} y={origin} width={width} height={width} rx={1.5} fill={background} />
      <Path d={path} fill={text} />
    </Svg>
  );
}

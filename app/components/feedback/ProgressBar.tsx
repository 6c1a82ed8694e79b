import { View } from 'react-native';

import { makeStyles, radius, useTheme, type ColorName } from '@/config/theme';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  color?: ColorName;
}

export function ProgressBar({ label, value, max, color = 'primary' }: ProgressBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = max > 0 ? Math.min(100, Math.max(0, (value / max) * 100)) : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { borderRadius: radius.round, backgroundColor: colors.border },
  bar: { height: 6, borderRadius: radius.round },
}));

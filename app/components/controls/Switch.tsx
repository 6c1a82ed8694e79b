import { View } from 'react-native';

import { makeStyles, radius, sizes } from '@/config/theme';

import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

export interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
}

export function CheckIndicator({ isChecked }: { isChecked: boolean }) {
  return (
    <Icon name={isChecked ? 'check-circle' : 'circle-outline'} size={24} color={isChecked ? 'primaryText' : 'muted'} />
  );
}

/** `label` is for screen readers; SwitchRow also shows it. */
export function Switch({ label, value, onChange, isDisabled }: SwitchProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.touchTarget}
    >
      <SwitchIndicator isOn={value} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: { width: 46, padding: 2, borderRadius: radius.round, backgroundColor: colors.border },
  trackOn: { backgroundColor: colors.primary, alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colors.onPrimary },
}));

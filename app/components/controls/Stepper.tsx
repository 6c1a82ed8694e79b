import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, sizes } from '@/config/theme';

import { Icon } from '../primitives/Icon';
import { useControlBackground } from '../primitives/surface';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface StepperProps {
  /** Names the counted thing for screen readers. */
  name: string;
  value: string | number;
  onDecrease: () => void;
  onIncrease: () => void;
  onValuePress?: () => void;
  canDecrease?: boolean;
  canIncrease?: boolean;
}

export function Stepper({
  name,
  value,
  onDecrease,
  onIncrease,
  onValuePress,
  canDecrease = true,
  canIncrease = true,
}: StepperProps) {
  const { t } = useTranslation();
  const controlBackground = useControlBackground();
  const renderButton = (icon: 'minus' | 'plus', label: string, isEnabled: boolean, onPress: () => void) => (
    <Touchable aria-label={label} isDisabled={!isEnabled} onPress={onPress} style={styles.touchTarget}>
      <View style={[styles.circle, controlBackground]}>
        <Icon name={icon} size={18} />
      </View>
    </Touchable>
  );
  const valueText = (
    <Text weight="bold" align="center" style={styles.value}>
      {value}
    </Text>
  );
  return (
    <View style={styles.stepper}>
      {renderButton('minus', t('common.decrease', { name }), canDecrease, onDecrease)}
      {onValuePress ? (
        <Touchable onPress={onValuePress} style={styles.touchTarget}>
          {valueText}
        </Touchable>
      ) : (
        valueText
      )}
      {renderButton('plus', t('common.increase', { name }), canIncrease, onIncrease)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -6 },
  touchTarget: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { width: 32, height: 32, borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
  value: { minWidth: 18 },
});

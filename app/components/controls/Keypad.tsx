import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '@/config/theme';
import { useWindowClass } from '@/config/useWindowClass';

import { applyKey, BACKSPACE_KEY, type KeypadFormat } from './keypadInput';
import { Icon } from '../primitives/Icon';
import { useControlBackground } from '../primitives/surface';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', BACKSPACE_KEY],
];

interface KeypadProps extends Partial<KeypadFormat> {
  value: string;
  onChange: (value: string) => void;
}

export function Keypad({ value, onChange, decimalPlaces = 2, maxIntegerDigits = 7 }: KeypadProps) {
  const { t } = useTranslation();
  const controlBackground = useControlBackground();
  const height = useWindowClass().isShort ? sizes.touchTarget : sizes.button;
  const keyLabels: Record<string, string> = { '.': t('common.decimalPoint'), [BACKSPACE_KEY]: t('common.backspace') };
  return (
    <View style={styles.keypad}>
      {KEY_ROWS.map((keys) => (
        <View key={keys.join()} style={styles.row}>
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={keyLabels[key] ?? key}
              isDisabled={key === '.' && decimalPlaces === 0}
              onPress={() => onChange(applyKey(value, key, { decimalPlaces, maxIntegerDigits }))}
              onLongPress={key === BACKSPACE_KEY ? () => onChange('') : undefined}
              style={[styles.key, controlBackground, { height }]}
            >
              {key === BACKSPACE_KEY ? (
                <Icon name="backspace-outline" size={24} />
              ) : (
                <Text variant="heading" weight="medium">
                  {key}
                </Text>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: spacing.gap },
  row: { flexDirection: 'row', gap: spacing.gap },
  key: { flex: 1, borderRadius: radius.card, alignItems: 'center', justifyContent: 'center' },
});

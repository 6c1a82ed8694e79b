import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/config/theme';

import { FieldFrame, useFieldBoxStyle, type FieldFrameProps } from './FieldFrame';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface PickerInputProps extends FieldFrameProps {
  valueLabel?: string;
  placeholder?: string;
  icon?: IconName;
  isDisabled?: boolean;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function PickerInput({
  valueLabel,
  placeholder,
  icon = 'chevron-down',
  isDisabled,
  onPress,
  ...frameProps
}: PickerInputProps) {
  const { t } = useTranslation();
  const boxStyle = useFieldBoxStyle(frameProps.error ? 'danger' : undefined);
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={frameProps.label}
        aria-valuetext={valueLabel}
        isDisabled={isDisabled}
        onPress={onPress}
        style={boxStyle}
      >
        <Text color={valueLabel ? 'text' : 'muted'} style={styles.value}>
          {valueLabel || (placeholder ?? t('common.select'))}
        </Text>
        <Icon name={icon} size={20} color="muted" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.gap },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/config/theme';

import { TextInput, type TextInputProps } from './TextInput';
import { IconButton } from '../controls/Button';
import { Icon } from '../primitives/Icon';
import { useControlBackground } from '../primitives/surface';

interface SearchBoxProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  onScanPress?: () => void;
}

export function SearchBox({ onScanPress, ...inputProps }: SearchBoxProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.box, useControlBackground()]}>
      <Icon name="magnify" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('common.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
      {onScanPress && (
        <IconButton icon="barcode-scan" color="primaryText" label={t('common.scan')} onPress={onScanPress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    paddingLeft: spacing.md,
    paddingRight: 2,
  },
  input: { marginHorizontal: spacing.gap },
});

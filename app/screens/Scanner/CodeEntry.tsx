import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { IconButton, Row, TextInput } from '@/components';
import { makeStyles, radius, sizes, spacing } from '@/config/theme';
import { normalizeDigits } from '@/utils/text';

const MAX_CODE_LENGTH = 64;

interface CodeEntryProps {
  placeholder: string;
  onCode: (code: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}

export function CodeEntry({ placeholder, onCode, onFocusChange }: CodeEntryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState('');

  function submitCode() {
    // The number pad of iOS has no key that closes it, and it covers the camera's view.
    Keyboard.dismiss();
    const code = normalizeDigits(text);
    if (code !== '') {
      setText('');
      onCode(code);
    }
  }

  return (
    <Row>
      <View style={styles.box}>
        <TextInput
          aria-label={placeholder}
          placeholder={placeholder}
          value={text}
          maxLength={MAX_CODE_LENGTH}
          keyboardType="number-pad"
          onChangeText={setText}
          onSubmitEditing={submitCode}
          onFocus={() => onFocusChange(true)}
          onBlur={() => onFocusChange(false)}
        />
      </View>
      <View style={styles.submit}>
        <IconButton icon="arrow-right" color="onPrimary" label={t('checkout.scanner.submit')} onPress={submitCode} />
      </View>
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    flex: 1,
    flexDirection: 'row',
    minHeight: sizes.field,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.raised,
  },
  submit: {
    width: sizes.field,
    height: sizes.field,
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.primary,
  },
}));

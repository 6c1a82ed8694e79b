import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, LabeledInput } from '@/components';

interface TextEntrySheetProps {
  title: string;
  label: string;
  placeholder: string;
  maxLength: number;
  initialText: string;
  autoCapitalize?: 'characters';
  onSave: (text: string) => void;
  onClose: () => void;
}

/** Edits one optional line of text. */
export function TextEntrySheet({ title, initialText, onSave, onClose, ...inputProps }: TextEntrySheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);

  function saveText() {
    onSave(text.trim());
    onClose();
  }

  return (
    <BottomSheet
      isVisible
      title={title}
      isDirty={text !== initialText}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={saveText} />}
    >
      <LabeledInput
        autoFocus
        returnKeyType="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveText}
        {...inputProps}
      />
    </BottomSheet>
  );
}

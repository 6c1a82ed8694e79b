import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type IconName, ListGroup, ListRow, type Option, OptionSheet, SectionHeader } from '@/components';
import { selectSettings, settingsChanged, useAppDispatch, useAppSelector } from '@/store';
import { APPEARANCE_PREFERENCES, LANGUAGE_PREFERENCES } from '@/store/settings/slice';

interface PreferenceRowProps<Value> {
  icon: IconName;
  title: string;
  options: Option<Value>[];
  value: Value;
  onSelect(value: Value): void;
}

function PreferenceRow<Value>({ icon, ...sheetProps }: PreferenceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;
  const subtitle = options.find((option) => option.value === value)?.label;
  return (
    <>
      <ListRow icon={icon} title={title} subtitle={subtitle} hasChevron onPress={() => setIsOpen(true)} />
      <OptionSheet isVisible={isOpen} onClose={() => setIsOpen(false)} {...sheetProps} />
    </>
  );
}

export function PhoneSettings(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.settings' });
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <>
      <SectionHeader title={t('phoneSection')} />
      <ListGroup>
        <PreferenceRow
          icon="translate"
          title={t('language.title')}
          options={LANGUAGE_PREFERENCES.map((value) => ({ value, label: t(`language.${value}`) }))}
          value={settings.language}
          onSelect={(language) => dispatch(settingsChanged({ language }))}
        />
        <PreferenceRow
          icon="theme-light-dark"
          title={t('appearance.title')}
          options={APPEARANCE_PREFERENCES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
          value={settings.appearance}
          onSelect={(appearance) => dispatch(settingsChanged({ appearance }))}
        />
      </ListGroup>
    </>
  );
}

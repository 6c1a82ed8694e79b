import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, ListGroup, ListRow, Screen, StackHeader, Text } from '@/components';

import licences from './licences.json';

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  const [openLicence, setOpenLicence] = useState<(typeof licences)[number]>();
  return (
    <Screen header={<StackHeader title={t('account.about.licences')} />} hasOfflineBanner={false}>
      <ListGroup>
        {licences.map((entry) => (
          <ListRow
            key={entry.name}
            title={entry.name}
            subtitle={entry.licence}
            hasChevron
            onPress={() => setOpenLicence(entry)}
          />
        ))}
      </ListGroup>
      {openLicence && (
        <BottomSheet isVisible title={openLicence.name} onClose={() => setOpenLicence(undefined)}>
          <Text variant="small" selectable>
            {openLicence.text}
          </Text>
        </BottomSheet>
      )}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type IconName, ListGroup, ListRow } from '@/components';

const SECTIONS = [
  { name: 'account', icon: 'cellphone' },
  { name: 'storeData', icon: 'store' },
  { name: 'members', icon: 'account-group' },
  { name: 'permissions', icon: 'camera' },
  { name: 'sharing', icon: 'share-variant' },
  { name: 'rights', icon: 'shield-check' },
] as const satisfies { name: string; icon: IconName }[];

export function PrivacyNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {SECTIONS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`account.privacy.sections.${name}.title`)}
          subtitle={t(`account.privacy.sections.${name}.text`)}
        />
      ))}
    </ListGroup>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, MessageView } from '@/components';

import type { ImportKind } from './importApi';

export function ImportIntroduction({ kind }: { kind: ImportKind }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <MessageView
        icon="file-import-outline"
        title={t(`imports.${kind}.heading`)}
        message={t('imports.introduction.message')}
      />
      <ListGroup>
        <ListRow
          icon="file-table-outline"
          title={t('imports.introduction.formats')}
          subtitle={t('imports.introduction.limits')}
        />
        <ListRow icon="table-column" title={t(`imports.${kind}.required`)} subtitle={t(`imports.${kind}.optional`)} />
        <ListRow
          icon="shield-check-outline"
          title={t('imports.introduction.preview')}
          subtitle={t(`imports.${kind}.repeat`)}
        />
      </ListGroup>
    </>
  );
}

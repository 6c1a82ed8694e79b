import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportLayout } from '@/api';
import { Badge, ListGroup, ListRow, OptionSheet, SectionHeader } from '@/components';

import { assignColumn, findField, getFieldLabel, IMPORT_FIELDS } from './fields';
import type { ColumnMapping, ImportKind } from './importApi';

interface ColumnListProps {
  kind: ImportKind;
  layout: ImportLayout;
  isDisabled: boolean;
  onChange: (mapping: ColumnMapping) => void;
}

/** Lists every column of the file, so that the owner also sees the ones that are not imported. */
export function ColumnList({ kind, layout, isDisabled, onChange }: ColumnListProps): ReactElement {
  const { t } = useTranslation();
  const [editedIndex, setEditedIndex] = useState<number>();
  const getTitle = (index: number): string =>
    layout.columns[index]?.header || t('imports.columns.unnamed', { number: index + 1 });
  const getLabel = (field: string | null): string =>
    field === null ? t('imports.columns.ignored') : getFieldLabel(t, kind, field);

  return (
    <>
      <SectionHeader title={t('imports.columns.title')} detail={t('imports.columns.hint')} />
      <ListGroup>
        {layout.columns.map(({ header, samples }, index) => {
          const field = findField(layout.mapping, index);
          return (
            (header !== '' || samples.length > 0) && (
              <ListRow
                key={index}
                title={getTitle(index)}
                subtitle={samples.join(' / ')}
                detail={<Badge tone={field === null ? 'neutral' : 'success'} label={getLabel(field)} />}
                hasChevron
                isDisabled={isDisabled}
                onPress={() => setEditedIndex(index)}
              />
            )
          );
        })}
      </ListGroup>
      {editedIndex !== undefined && (
        <OptionSheet<string | null>
          isVisible
          onClose={() => setEditedIndex(undefined)}
          title={t('imports.columns.choose', { column: getTitle(editedIndex) })}
          options={[null, ...IMPORT_FIELDS[kind]].map((field) => ({ value: field, label: getLabel(field) }))}
          value={findField(layout.mapping, editedIndex)}
          onSelect={(field) => onChange(assignColumn(layout.mapping, editedIndex, field))}
        />
      )}
    </>
  );
}

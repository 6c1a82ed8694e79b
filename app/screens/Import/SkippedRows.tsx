import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportRowError } from '@/api';
import { BottomSheet, ListGroup, ListRow, NoResultsView, Notice, PagedList, SectionHeader } from '@/components';
import { joinCaption } from '@/utils/captions';

import { getFieldLabel } from './fields';
import type { ImportKind, ImportOutput } from './importApi';

const INLINE_ERROR_COUNT = 3;

export function SkippedRows({ kind, output }: { kind: ImportKind; output: ImportOutput }): ReactElement | null {
  const { t } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);
  const { errors, errorCount, existingRowCount, invalidRowCount } = output;
  if (errorCount === 0) {
    return null;
  }
  const title = t('imports.skipped.title', { count: existingRowCount + invalidRowCount });
  const causes = [
    invalidRowCount > 0 && t('imports.skipped.invalid', { total: invalidRowCount }),
    existingRowCount > 0 && t('imports.skipped.existing', { total: existingRowCount }),
  ];

  function renderError({ row, column, field, code, value }: ImportRowError, index?: number): ReactElement {
    const location = t('imports.skipped.location', { row, column: column || getFieldLabel(t, kind, field) });
    return (
      <ListRow
        key={index}
        title={location}
        subtitle={[value, t(`imports.rowErrors.${code}`)].filter(Boolean).join('\n')}
      />
    );
  }

  return (
    <>
      <SectionHeader title={title} />
      <Notice tone={invalidRowCount > 0 ? 'warning' : 'info'} message={joinCaption(causes)} />
      <ListGroup>
        {errors.slice(0, INLINE_ERROR_COUNT).map(renderError)}
        {errors.length > INLINE_ERROR_COUNT && (
          <ListRow title={t('imports.skipped.showAll')} hasChevron onPress={() => setIsListOpen(true)} />
        )}
      </ListGroup>
      <BottomSheet isVisible={isListOpen} hasList title={title} onClose={() => setIsListOpen(false)}>
        {errorCount > errors.length && (
          <Notice message={t('imports.skipped.truncated', { shown: errors.length, total: errorCount })} />
        )}
        <PagedList
          list={{ items: errors }}
          renderItem={({ item }) => renderError(item)}
          emptyView={<NoResultsView />}
        />
      </BottomSheet>
    </>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ListRow,
  MessageView,
  PillSelect,
  Screen,
  SectionHeader,
  Skeleton,
  StackHeader,
  TextButton,
} from '@/components';
import type { StackScreenProps } from '@/navigation';
import { joinCaption } from '@/utils/captions';

import { ColumnList } from './ColumnList';
import { ControlTotals } from './ControlTotals';
import type { ImportKind } from './importApi';
import { ImportFooter } from './ImportFooter';
import { ImportIntroduction } from './ImportIntroduction';
import { SkippedRows } from './SkippedRows';
import { useImport } from './useImport';

const IMPORT_KINDS: readonly ImportKind[] = ['products', 'members'];
const TOTALS_HEIGHT = 150;

export function ImportScreen({ navigation, route }: StackScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState(route.params.kind);
  const flow = useImport(kind);
  const { activity, preview, result } = flow;
  const header = <StackHeader title={t(`imports.${kind}.title`)} />;

  if (result) {
    return (
      <Screen key="result" header={header} footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
        <MessageView
          icon="check"
          tone="success"
          title={t(`imports.${kind}.done`, { count: result.acceptedRowCount })}
        />
        <ControlTotals output={result} />
        <SkippedRows kind={kind} output={result} />
      </Screen>
    );
  }

  return (
    <Screen header={header} footer={<ImportFooter kind={kind} flow={flow} />}>
      {preview ? (
        <>
          <ListRow
            icon="file-table-outline"
            title={flow.fileName ?? ''}
            subtitle={joinCaption([
              preview.layout.sheetName,
              t('imports.headerRow', { row: preview.layout.headerRow }),
            ])}
            trailing={<TextButton label={t('imports.change')} isDisabled={!!activity} onPress={flow.pickFile} />}
          />
          {activity === 'checking' && <Skeleton width="100%" height={TOTALS_HEIGHT} />}
          {preview.output && (
            <>
              <SectionHeader title={t('imports.totals.title')} detail={t('imports.totals.hint')} />
              <ControlTotals output={preview.output} />
              <SkippedRows kind={kind} output={preview.output} />
            </>
          )}
          <ColumnList kind={kind} layout={preview.layout} isDisabled={!!activity} onChange={flow.changeMapping} />
        </>
      ) : (
        <>
          <PillSelect
            options={IMPORT_KINDS.map((value) => ({ value, label: t(`imports.${value}.name`) }))}
            value={kind}
            onChange={(value) => !activity && setKind(value)}
          />
          <ImportIntroduction kind={kind} />
        </>
      )}
    </Screen>
  );
}

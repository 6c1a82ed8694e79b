import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, isUnansweredError } from '@/api';
import { Button, ErrorNotice, Notice, ProgressBar, SubmitButton, useConfirm } from '@/components';

import { getFieldLabel } from './fields';
import type { ImportKind, ImportOutput } from './importApi';
import type { ImportFlow } from './useImport';

/** The upload's progress, or the next action with the reason why the last one failed. */
export function ImportFooter({ kind, flow }: { kind: ImportKind; flow: ImportFlow }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { activity, preview, previewError, uploadedFraction } = flow;

  async function confirmAndCommit({ invalidRowCount }: ImportOutput): Promise<void> {
    const question = {
      title: t('imports.confirm.title', { count: invalidRowCount }),
      message: t('imports.confirm.message'),
      confirmLabel: t('imports.confirm.action'),
    };
    if (invalidRowCount === 0 || (await confirm(question))) {
      flow.commit();
    }
  }

  if (activity) {
    const percent = Math.round(uploadedFraction * 100);
    const label = percent < 100 ? t('imports.progress.uploading', { percent }) : t(`imports.progress.${activity}`);
    return (
      <>
        <ProgressBar label={t('imports.progress.label')} value={percent} max={100} />
        <Button label={label} isLoading onPress={flow.commit} />
      </>
    );
  }

  const output = preview?.output;
  if (output && output.acceptedRowCount > 0) {
    const label = t(`imports.${kind}.submit`, { count: output.acceptedRowCount });
    return <SubmitButton label={label} error={flow.commitError} onPress={() => confirmAndCommit(output)} />;
  }

  const missingFields = preview?.missingFields.map((field) => getFieldLabel(t, kind, field)) ?? [];
  const canRetry = isUnansweredError(previewError) || hasErrorCode(previewError, 'service_unavailable');
  return (
    <>
      {flow.hasPickerFailed && <Notice tone="danger" message={t('imports.pickerFailed')} />}
      {missingFields.length > 0 && (
        <Notice message={t('imports.columns.missing', { fields: missingFields.join(t('imports.listSeparator')) })} />
      )}
      {output && <Notice message={t('imports.nothingToImport')} />}
      {hasErrorCode(previewError, 'too_large') ? (
        <Notice tone="danger" message={t('imports.tooLarge')} />
      ) : (
        <ErrorNotice error={previewError} onRetry={canRetry ? flow.retryPreview : undefined} />
      )}
      <SubmitButton
        icon="folder-open-outline"
        variant={missingFields.length > 0 ? 'secondary' : 'primary'}
        label={t(flow.fileName ? 'imports.chooseAnother' : 'imports.choose')}
        onPress={flow.pickFile}
      />
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isRefusal, type OrderOutput, type RefundSelection } from '@/api';
import { BottomSheet, ErrorNotice, Pill, PillSelect, SubmitButton, Text } from '@/components';
import { formatMoney } from '@/utils/money';

import { RefundAmountEditor } from './RefundAmountEditor';
import { buildSelection, createDraft, getRefundableLines, type RefundDraft, selectWholeLines } from './refundDraft';
import { RefundEffects } from './RefundEffects';
import { RefundLinePicker } from './RefundLinePicker';
import { useRefundPreview } from './useRefundPreview';
import type { RefundSubmission } from './useRefundSubmission';

interface RefundSheetProps {
  order: OrderOutput;
  submission: RefundSubmission;
  onConfirm: (selection: RefundSelection) => void;
  onClose: () => void;
}

export function RefundSheet({ order, submission, onConfirm, onClose }: RefundSheetProps) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(() => createDraft(order));
  const selection = buildSelection(order, draft);
  // The server refuses to preview a selection that it has already refunded.
  const mayBeRefunded = submission.isSubmitting || (!!submission.error && !isRefusal(submission.error));
  const preview = useRefundPreview(order.id, selection, mayBeRefunded);
  const { effects } = preview;
  const lines = getRefundableLines(order);
  const wholeLines = selectWholeLines(lines);
  const isAllSelected = lines.every(({ id }) => draft.quantityTexts[id] === wholeLines[id]);
  const isByLines = draft.mode === 'lines';

  function changeDraft(changes: Partial<RefundDraft>) {
    if (!submission.isSubmitting) {
      submission.clearError();
      setDraft({ ...draft, ...changes });
    }
  }

  const selectAllPill = (
    <Pill
      label={isAllSelected ? t('orders.refund.selectNone') : t('orders.refund.selectAll')}
      onPress={() => changeDraft({ quantityTexts: isAllSelected ? {} : wholeLines })}
    />
  );
  const confirmLabel = effects?.amountCents
    ? t('orders.refund.confirmAmount', { amount: formatMoney(effects.amountCents) })
    : t('orders.refund.confirm');

  return (
    <BottomSheet
      isVisible
      onClose={onClose}
      isDirty={draft.amountText !== ''}
      title={t('orders.refund.title')}
      headerActions={isByLines && lines.length > 1 ? selectAllPill : undefined}
      footer={
        <>
          <View style={isByLines && styles.preview}>
            {effects && <RefundEffects effects={effects} isStale={!preview.isCurrent} />}
            {isByLines && !lines.some(({ id }) => draft.quantityTexts[id] !== undefined) && (
              <Text variant="small" color="muted" align="center">
                {t('orders.refund.selectHint')}
              </Text>
            )}
          </View>
          {!submission.error && (
            <ErrorNotice error={preview.error} onRetry={isRefusal(preview.error) ? undefined : preview.refetch} />
          )}
          <SubmitButton
            label={confirmLabel}
            error={submission.error}
            isDisabled={!preview.isCurrent}
            isLoading={submission.isSubmitting}
            onPress={() => selection && onConfirm(selection)}
          />
        </>
      }
    >
      {lines.length > 0 && order.refundableCents > 0 && (
        <PillSelect<RefundDraft['mode']>
          options={[
            { value: 'lines', label: t('orders.refund.byLines') },
            { value: 'amount', label: t('orders.refund.byAmount') },
          ]}
          value={draft.mode}
          onChange={(mode) => changeDraft({ mode })}
        />
      )}
      {isByLines ? (
        <RefundLinePicker order={order} draft={draft} onChange={changeDraft} />
      ) : (
        <RefundAmountEditor order={order} draft={draft} onChange={changeDraft} />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // Room for three rows. The sheet grows upward, so a preview that arrives late would move a line under the finger.
  preview: { minHeight: 80, justifyContent: 'center' },
});

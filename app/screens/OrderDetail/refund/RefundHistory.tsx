import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OrderOutput, PagedListResult, RefundOutput, RefundPage, RefundStatus } from '@/api';
import { Badge, ErrorNotice, IconButton, ListGroup, ListRow, SectionHeader, TextButton } from '@/components';
import { spacing, type Tone } from '@/config/theme';
import { usePrinter } from '@/hardware';
import { joinCaption } from '@/utils/captions';
import { formatTimestamp } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

import { usePrintAction } from '../usePrintAction';
import { describeRefundLines } from './RefundEffects';
import { RefundOutcome } from './RefundOutcome';

const STATUS_TONES: Record<RefundStatus, Tone> = { succeeded: 'success', pending: 'warning', failed: 'danger' };

function RefundCard({ order, refund }: { order: OrderOutput; refund: RefundOutput }) {
  const { t, i18n } = useTranslation();
  const { printRefund } = usePrinter();
  const runPrintJob = usePrintAction();
  const caption = joinCaption([
    refund.isCancellation && t('orders.refund.cancellation'),
    formatTimestamp(refund.createdAt, Date.now(), i18n.language),
    refund.staffName,
  ]);
  return (
    <ListGroup>
      <ListRow
        title={formatMoney(-refund.amountCents)}
        badge={<Badge label={t(`orders.refund.statuses.${refund.status}`)} tone={STATUS_TONES[refund.status]} />}
        subtitle={[caption, describeRefundLines(t, refund.lines)].filter(Boolean).join('\n')}
        trailing={
          refund.status === 'succeeded' && (
            <IconButton
              icon="printer-outline"
              label={t('orders.refund.print')}
              onPress={() => runPrintJob(() => printRefund(refund, order, { isCopy: true }))}
            />
          )
        }
      />
      <View style={styles.outcome}>
        <RefundOutcome refund={refund} />
      </View>
    </ListGroup>
  );
}

export function RefundHistory({ order, list }: { order: OrderOutput; list: PagedListResult<RefundPage> }) {
  const { t } = useTranslation();
  return (
    <>
      {list.items.length > 0 && <SectionHeader title={t('orders.detail.refunds')} />}
      {list.items.map((refund) => (
        <RefundCard key={refund.id} order={order} refund={refund} />
      ))}
      {list.hasMore && <TextButton label={t('orders.showMore')} onPress={list.loadMore} />}
      <ErrorNotice error={list.error} onRetry={list.refetch} />
    </>
  );
}

const styles = StyleSheet.create({
  outcome: { padding: spacing.gap, gap: spacing.xs },
});

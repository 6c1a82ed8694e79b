import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type PaymentOutput, useClosePaymentMutation } from '@/api';
import { BottomSheet, Card, ListRow, Notice, SubmitButton, Text, TextField, useToast } from '@/components';
import { useAppNavigation } from '@/navigation';
import { formatDateTime } from '@/utils/dates';
import { reasonSchema } from '@/utils/formSchemas';
import { formatMoney } from '@/utils/money';

const closureSchema = z.object({ reason: reasonSchema });

export function ClosePaymentSheet({ payment, onClose }: { payment: PaymentOutput; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [closePayment, { error, isLoading }] = useClosePaymentMutation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(closureSchema),
    defaultValues: { reason: '' },
  });

  const submit = handleSubmit(async (paymentClosureInput) => {
    const { data } = await closePayment({ paymentId: payment.id, paymentClosureInput });
    if (data) {
      showToast(t('orders.accounts.unresolved.closed'), 'success');
      onClose();
    }
  });

  return (
    <BottomSheet
      isVisible
      onClose={onClose}
      isDirty={formState.isDirty}
      title={t('orders.accounts.unresolved.closeTitle')}
      footer={
        <SubmitButton
          label={t('orders.accounts.unresolved.close')}
          error={error}
          isLoading={isLoading}
          onPress={submit}
        />
      }
    >
      <ListRow
        title={t('orders.accounts.unresolved.viewOrder')}
        subtitle={`${t(`common.methods.${payment.method}`)} · ${formatDateTime(payment.createdAt)}`}
        value={formatMoney(payment.amountCents)}
        hasChevron
        onPress={() => navigation.navigate('OrderDetail', { orderId: payment.orderId })}
      />
      <Card>
        <Text variant="caption" color="muted">
          {t('orders.accounts.unresolved.orderNumber')}
        </Text>
        <Text selectable variant="small" weight="bold">
          {payment.providerOrderNumber}
        </Text>
      </Card>
      <Notice message={t('orders.accounts.unresolved.closeWarning')} />
      <TextField
        control={control}
        name="reason"
        label={t('orders.accounts.unresolved.reason')}
        placeholder={t('orders.accounts.unresolved.reasonPlaceholder')}
      />
    </BottomSheet>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCreateHandoverMutation, type OpenShiftOutput, type ShiftOutput } from '@/api';
import {
  AmountField,
  Badge,
  Grid,
  ListRow,
  SectionHeader,
  SubmitButton,
  TextField,
  useDiscardGuard,
} from '@/components';
import { useAppSelector, useClientRef, useSession } from '@/store';
import { selectUploadCount } from '@/store/orderQueue';
import { amountSchema, noteSchema } from '@/utils/formSchemas';
import { formatMoney, formatYuan, parseMoney } from '@/utils/money';

import { describeDifference } from './shiftSummary';

const handoverSchema = z.object({
  openingCashCents: amountSchema,
  countedCashCents: amountSchema,
  note: noteSchema,
});

interface HandoverFormProps {
  shift: OpenShiftOutput;
  onHandedOver: (shift: ShiftOutput) => void;
}

export function HandoverForm({ shift, onHandedOver }: HandoverFormProps) {
  const { t } = useTranslation();
  const { sendOnce } = useClientRef(`handover/${useSession().staff.id}`);
  const uploadCount = useAppSelector(selectUploadCount);
  const [createHandover, { isLoading, error }] = useCreateHandoverMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(handoverSchema),
    defaultValues: { openingCashCents: formatYuan(shift.suggestedOpeningCashCents), countedCashCents: '', note: '' },
  });
  useDiscardGuard(formState.isDirty);
  const [openingText, countedText] = useWatch({ control, name: ['openingCashCents', 'countedCashCents'] });
  const expectedCents = (parseMoney(openingText) ?? 0) + shift.netCashCents;
  const countedCents = parseMoney(countedText);

  const submit = handleSubmit(async (values) => {
    const { data } = await sendOnce((clientRef) => createHandover({ handoverInput: { clientRef, ...values } }));
    if (data) {
      onHandedOver(data);
    }
  });

  return (
    <>
      <SectionHeader title={t('reports.shift.drawer')} />
      <Grid>
        <AmountField control={control} name="openingCashCents" label={t('reports.shift.openingCash')} />
        <AmountField control={control} name="countedCashCents" label={t('reports.shift.countedCash')} />
      </Grid>
      <ListRow
        title={t('reports.shift.expectedCash')}
        value={formatMoney(expectedCents)}
        detail={countedCents !== null && <Badge {...describeDifference(countedCents - expectedCents, t)} />}
      />
      <TextField
        control={control}
        name="note"
        label={t('reports.shift.note')}
        placeholder={t('reports.shift.notePlaceholder')}
      />
      <SubmitButton
        label={uploadCount > 0 ? t('reports.shift.waitingForQueue', { count: uploadCount }) : t('reports.shift.submit')}
        isDisabled={uploadCount > 0}
        isLoading={isLoading}
        error={error}
        onPress={submit}
      />
    </>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useUpdateStoreMutation } from '@/api';
import {
  Card,
  DetailRow,
  ListSkeleton,
  Notice,
  QueryView,
  Screen,
  SectionHeader,
  SectionNote,
  StackHeader,
  SubmitButton,
  TextField,
  useFinishEditing,
} from '@/components';
import { CouponUsageTicket } from '@/screens/Coupons/CouponUsageTicket';
import { useCurrentCoupons } from '@/screens/Marketing/queries';
import { formatPoints } from '@/screens/Members/memberText';
import { useSession } from '@/store';
import { formatFixedPoint, parseFixedPoint, trimTrailingZeros } from '@/utils/fixedPoint';
import { buildParsedSchema } from '@/utils/formSchemas';

const RATE_DECIMAL_COUNT = 3;
const MAX_RATE_THOUSANDTHS = 100_000;
const EXAMPLE_YUAN = 100;

function parseRateThousandths(text: string): number | null {
  const thousandths = parseFixedPoint(text, RATE_DECIMAL_COUNT);
  return thousandths !== null && thousandths <= MAX_RATE_THOUSANDTHS ? thousandths : null;
}

const schema = z.object({ rate: buildParsedSchema(parseRateThousandths, 'marketing.points.invalidRate') });

export function PointsRulesScreen() {
  const { t } = useTranslation();
  const { store } = useSession();
  const couponsQuery = useCurrentCoupons();
  const [updateStore, { error, isLoading }] = useUpdateStoreMutation();
  const { control, formState, handleSubmit, watch } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { rate: store.pointsPerYuan },
  });
  const finishEditing = useFinishEditing(formState.isDirty);
  const examplePoints = Math.floor((EXAMPLE_YUAN * (parseRateThousandths(watch('rate')) ?? 0)) / 1000);

  const submit = handleSubmit(async ({ rate }) => {
    const pointsPerYuan = trimTrailingZeros(formatFixedPoint(rate, RATE_DECIMAL_COUNT));
    const { data } = await updateStore({ storePatch: { pointsPerYuan } });
    if (data) {
      finishEditing();
    }
  });

  return (
    <Screen
      header={<StackHeader title={t('marketing.points.title')} />}
      footer={<SubmitButton label={t('common.save')} error={error} isLoading={isLoading} onPress={submit} />}
    >
      <TextField
        control={control}
        name="rate"
        label={t('marketing.points.rate')}
        hint={t('marketing.points.rateHint')}
        keyboardType="decimal-pad"
      />
      <Card>
        <DetailRow label={t('marketing.points.example')} value={formatPoints(examplePoints, t)} isEmphasized />
      </Card>
      <Notice tone="info" icon="information" message={t('marketing.points.rules')} />
      <SectionHeader title={t('marketing.points.rewards')} />
      <QueryView query={couponsQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {({ items }) => {
          const rewards = items.filter(({ pointsCost }) => pointsCost !== null);
          return rewards.length === 0 ? (
            <SectionNote text={t('marketing.points.noRewards')} />
          ) : (
            rewards.map((coupon) => <CouponUsageTicket key={coupon.id} coupon={coupon} opensDetail />)
          );
        }}
      </QueryView>
    </Screen>
  );
}

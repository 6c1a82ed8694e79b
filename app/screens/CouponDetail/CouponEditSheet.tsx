import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type CouponOutput, useUpdateCouponMutation } from '@/api';
import { BottomSheet, SubmitButton, TextField } from '@/components';
import { PointsCostField } from '@/screens/CouponCreate/PointsCostField';
import { pointsCostSchema, totalQtySchema } from '@/screens/Marketing/schemas';
import { nameSchema } from '@/utils/formSchemas';

const schema = z.object({ name: nameSchema, totalQty: totalQtySchema, pointsCost: pointsCostSchema });

export function CouponEditSheet({ coupon, onClose }: { coupon: CouponOutput; onClose: () => void }) {
  const { t } = useTranslation();
  const [updateCoupon, { error, isLoading }] = useUpdateCouponMutation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: coupon.name,
      totalQty: String(coupon.totalQty),
      pointsCost: String(coupon.pointsCost ?? ''),
    },
  });

  const submit = handleSubmit(async (couponPatch) => {
    const { data } = await updateCoupon({ couponId: coupon.id, couponPatch });
    if (data) {
      onClose();
    }
  });

  return (
    <BottomSheet
      isVisible
      title={t('marketing.coupons.edit')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton label={t('common.save')} error={error} isLoading={isLoading} onPress={submit} />}
    >
      <TextField control={control} name="name" label={t('marketing.name')} />
      <TextField control={control} name="totalQty" label={t('marketing.coupons.totalQty')} keyboardType="number-pad" />
      <PointsCostField control={control} name="pointsCost" />
    </BottomSheet>
  );
}

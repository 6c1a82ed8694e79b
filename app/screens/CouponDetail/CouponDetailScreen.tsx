import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { api, type CouponOutput, useGetCouponQuery, usePagedList } from '@/api';
import {
  DetailRow,
  PagedList,
  PillSelect,
  QueryView,
  Screen,
  SectionNote,
  StackHeader,
  SubmitButton,
  TextButton,
} from '@/components';
import { spacing } from '@/config/theme';
import type { StackScreenProps } from '@/navigation';
import { CouponUsageTicket } from '@/screens/Coupons/CouponUsageTicket';
import { groupThousands } from '@/utils/fixedPoint';

import { CouponEditSheet } from './CouponEditSheet';
import { IssuedCouponRow } from './IssuedCouponRow';
import { IssuingSwitch } from './IssuingSwitch';

export function CouponDetailScreen({ navigation, route }: StackScreenProps<'CouponDetail'>) {
  const { t } = useTranslation();
  const { couponId } = route.params;
  const query = useGetCouponQuery({ couponId });
  const coupon = query.currentData;
  const [isEditing, setIsEditing] = useState(false);
  const header = (
    <StackHeader title={t('marketing.coupons.detailTitle')}>
      {coupon && <TextButton label={t('common.edit')} onPress={() => setIsEditing(true)} />}
    </StackHeader>
  );
  const footer = coupon?.state === 'issuing' && (
    <SubmitButton label={t('marketing.issue.title')} onPress={() => navigation.navigate('CouponIssue', { couponId })} />
  );
  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <QueryView query={query}>{(loadedCoupon) => <CouponDetails coupon={loadedCoupon} />}</QueryView>
      {isEditing && coupon && <CouponEditSheet coupon={coupon} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}

function CouponDetails({ coupon }: { coupon: CouponOutput }) {
  const { t } = useTranslation();
  const [redeemed, setRedeemed] = useState(coupon.redeemedCount > 0);
  const list = usePagedList(api.endpoints.listIssuedCoupons, { couponId: coupon.id, redeemed });
  const summary = (
    <View style={styles.summary}>
      <CouponUsageTicket coupon={coupon} />
      <DetailRow
        label={t('marketing.coupons.remaining')}
        value={t('marketing.coupons.remainingOfTotal', {
          remaining: groupThousands(coupon.totalQty - coupon.issuedCount),
          total: groupThousands(coupon.totalQty),
        })}
      />
      {coupon.state !== 'expired' && <IssuingSwitch coupon={coupon} />}
      <PillSelect
        options={[
          { value: true, label: t('marketing.coupons.redeemedTab') },
          { value: false, label: t('marketing.coupons.unusedTab') },
        ]}
        value={redeemed}
        onChange={setRedeemed}
      />
    </View>
  );
  return (
    <PagedList
      list={list}
      ListHeaderComponent={summary}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <IssuedCouponRow issuedCoupon={item} />}
      emptyView={<SectionNote text={t(redeemed ? 'marketing.coupons.noRedemptions' : 'marketing.coupons.noHolders')} />}
    />
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.gap, paddingBottom: spacing.gap } });

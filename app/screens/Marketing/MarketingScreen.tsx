import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetCouponSalesQuery, useListCampaignsQuery } from '@/api';
import {
  Button,
  ErrorView,
  ListGroup,
  ListSkeleton,
  MessageView,
  OptionSheet,
  PageHeader,
  Pill,
  Screen,
  SectionHeader,
} from '@/components';
import type { TabScreenProps } from '@/navigation';
import { CampaignRow } from '@/screens/Campaigns/CampaignRow';
import { CouponUsageTicket } from '@/screens/Coupons/CouponUsageTicket';
import { useIsOnline } from '@/store';
import { formatMoney } from '@/utils/money';

import { MarketingTiles } from './MarketingTiles';
import { useCardPlans, useCurrentCampaigns, useCurrentCoupons } from './queries';

const PREVIEW_COUNT = 3;

const CREATE_OPTIONS = [
  { value: 'CardPlanEdit', section: 'plans', icon: 'card-account-details' },
  { value: 'CouponCreate', section: 'coupons', icon: 'ticket-percent' },
  { value: 'CampaignEdit', section: 'campaigns', icon: 'bullhorn' },
] as const;

export function MarketingScreen({ navigation }: TabScreenProps<'Marketing'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const sales = useGetCouponSalesQuery();
  const plans = useCardPlans();
  const coupons = useCurrentCoupons();
  const currentCampaigns = useCurrentCampaigns();
  const latestCampaigns = useListCampaignsQuery({ limit: PREVIEW_COUNT });
  const refetchAll = () =>
    Promise.all([sales, plans, coupons, currentCampaigns, latestCampaigns].map((query) => query.refetch()));

  function renderPromotions() {
    if (!coupons.data || !latestCampaigns.data) {
      const error = coupons.error ?? latestCampaigns.error;
      return error ? <ErrorView error={error} onRetry={refetchAll} /> : <ListSkeleton rowCount={4} />;
    }
    const shownCoupons = coupons.data.items.slice(0, PREVIEW_COUNT);
    const shownCampaigns = latestCampaigns.data.items;
    if (shownCoupons.length + shownCampaigns.length === 0) {
      return (
        <MessageView icon="bullhorn" title={t('marketing.empty.title')} message={t('marketing.empty.message')}>
          <Button
            variant="secondary"
            label={t('marketing.coupons.create')}
            onPress={() => navigation.navigate('CouponCreate')}
          />
        </MessageView>
      );
    }
    return (
      <>
        {shownCoupons.length > 0 && <SectionHeader title={t('marketing.coupons.title')} />}
        {shownCoupons.map((coupon) => (
          <CouponUsageTicket key={coupon.id} coupon={coupon} opensDetail />
        ))}
        {shownCampaigns.length > 0 && <SectionHeader title={t('marketing.campaigns.title')} />}
        <ListGroup>
          {shownCampaigns.map((campaign) => (
            <CampaignRow key={campaign.id} campaign={campaign} />
          ))}
        </ListGroup>
      </>
    );
  }

  const subtitle = sales.data ? t('marketing.monthSales', { amount: formatMoney(sales.data.monthSalesCents) }) : '';
  const header = (
    <PageHeader title={t('marketing.title')} subtitle={subtitle}>
      <Pill
        variant="filled"
        icon="plus"
        label={t('marketing.create')}
        isDisabled={!isOnline}
        onPress={() => setIsMenuOpen(true)}
      />
    </PageHeader>
  );
  return (
    <Screen header={header} onRefresh={refetchAll}>
      <MarketingTiles
        plans={plans.data?.items}
        coupons={coupons.data?.items}
        campaigns={currentCampaigns.data?.items}
      />
      {renderPromotions()}
      <OptionSheet
        isVisible={isMenuOpen}
        title={t('marketing.create')}
        options={CREATE_OPTIONS.map(({ section, ...option }) => ({
          ...option,
          label: t(`marketing.${section}.create`),
        }))}
        onClose={() => setIsMenuOpen(false)}
        onSelect={(routeName) => navigation.navigate(routeName)}
      />
    </Screen>
  );
}

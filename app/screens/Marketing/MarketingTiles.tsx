import { useTranslation } from 'react-i18next';

import type { CardPlanOutput, CouponOutput } from '@/api';
import { ActionTile, Grid } from '@/components';
import { useAppNavigation } from '@/navigation';
import { useSession } from '@/store';

import { type Campaign, getCampaignState } from './campaigns';

/** Each list is absent until it has loaded. */
interface MarketingTilesProps {
  plans?: CardPlanOutput[];
  coupons?: CouponOutput[];
  campaigns?: Campaign[];
}

export function MarketingTiles({ plans, coupons, campaigns }: MarketingTilesProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rate = useSession().store.pointsPerYuan;
  const runningCampaigns = campaigns?.filter((campaign) => getCampaignState(campaign, Date.now()) === 'running');
  return (
    <Grid>
      <ActionTile
        icon="card-account-details"
        title={t('marketing.plans.title')}
        subtitle={plans && t('marketing.plans.count', { count: plans.filter(({ retired }) => !retired).length })}
        onPress={() => navigation.navigate('CardPlans')}
      />
      <ActionTile
        icon="ticket-percent"
        tone="warning"
        title={t('marketing.coupons.title')}
        subtitle={coupons && t('marketing.currentCount', { count: coupons.length })}
        onPress={() => navigation.navigate('Coupons')}
      />
      <ActionTile
        icon="star-circle"
        tone="info"
        title={t('marketing.points.title')}
        subtitle={rate === '0' ? t('marketing.points.disabled') : t('marketing.points.rateSummary', { rate })}
        onPress={() => navigation.navigate('PointsRules')}
      />
      <ActionTile
        icon="bullhorn"
        tone="success"
        title={t('marketing.campaigns.title')}
        subtitle={runningCampaigns && t('marketing.runningCount', { count: runningCampaigns.length })}
        onPress={() => navigation.navigate('Campaigns')}
      />
    </Grid>
  );
}

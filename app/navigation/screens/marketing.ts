import type { CardPlanOutput } from '@/api';
import { CampaignEditScreen } from '@/screens/CampaignEdit';
import { CampaignsScreen } from '@/screens/Campaigns';
import { CardPlanEditScreen } from '@/screens/CardPlanEdit';
import { CardPlansScreen } from '@/screens/CardPlans';
import { CouponCreateScreen } from '@/screens/CouponCreate';
import { CouponDetailScreen } from '@/screens/CouponDetail';
import { CouponIssueScreen } from '@/screens/CouponIssue';
import { CouponsScreen } from '@/screens/Coupons';
import { MarketingScreen } from '@/screens/Marketing';
import type { Campaign } from '@/screens/Marketing/campaigns';
import { PointsRulesScreen } from '@/screens/PointsRules';

import type { StackScreenTable, TabScreenTable } from '../types';

export type MarketingStackParams = {
  CampaignEdit: { campaign: Campaign } | undefined;
  Campaigns: undefined;
  CardPlanEdit: { plan: CardPlanOutput } | undefined;
  CardPlans: undefined;
  CouponCreate: undefined;
  CouponDetail: { couponId: string };
  CouponIssue: { couponId: string };
  Coupons: undefined;
  PointsRules: undefined;
};

export type MarketingTabParams = {
  Marketing: undefined;
};

export const marketingScreens: StackScreenTable<MarketingStackParams> = {
  CampaignEdit: { component: CampaignEditScreen, requires: 'manageStore' },
  Campaigns: { component: CampaignsScreen, requires: 'manageStore' },
  CardPlanEdit: { component: CardPlanEditScreen, requires: 'manageStore' },
  CardPlans: { component: CardPlansScreen, requires: 'manageStore' },
  CouponCreate: { component: CouponCreateScreen, requires: 'manageStore' },
  CouponDetail: { component: CouponDetailScreen, requires: 'manageStore' },
  CouponIssue: { component: CouponIssueScreen, requires: 'manageStore' },
  Coupons: { component: CouponsScreen, requires: 'manageStore' },
  PointsRules: { component: PointsRulesScreen, requires: 'manageStore' },
};

export const marketingTabs: TabScreenTable<MarketingTabParams> = { Marketing: MarketingScreen };

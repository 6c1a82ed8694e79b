import type { StackScreenTable, TabScreenTable } from '../types';

export type MarketingStackParams = {};

export type MarketingTabParams = {
  Marketing: undefined;
};

export const marketingScreens: StackScreenTable<MarketingStackParams> = {};

export const marketingTabs: TabScreenTable<MarketingTabParams> = {};

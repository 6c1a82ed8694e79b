import type { CampaignPage, TopupBonusCampaignOutput } from '@/api';

export type Campaign = CampaignPage['items'][number];
export type CampaignState = 'upcoming' | 'running' | 'ended' | 'disabled';

export function getCampaignState({ active, startsAt, endsAt }: Campaign, now: number): CampaignState {
  if (now >= Date.parse(endsAt)) {
    return 'ended';
  }
  if (!active) {
    return 'disabled';
  }
  return now < Date.parse(startsAt) ? 'upcoming' : 'running';
}

/** `endsAt` is exclusive, so a campaign that ends at midnight shows the day before it. */
export function getLastInstant({ endsAt }: Campaign): number {
  return Date.parse(endsAt) - 1;
}

export function listRunningTopUpCampaigns(campaigns: readonly Campaign[], now: number): TopupBonusCampaignOutput[] {
  return campaigns
    .filter((campaign) => campaign.kind === 'topup_bonus')
    .filter((campaign) => getCampaignState(campaign, now) === 'running');
}

/** Previews the campaign bonus that the server adds to a top-up: the largest whose minimum is reached. */
export function findTopUpBonusCents(campaigns: readonly TopupBonusCampaignOutput[], topUpCents: number): number {
  return Math.max(0, ...campaigns.map(({ params }) => (topUpCents >= params.minTopupCents ? params.bonusCents : 0)));
}

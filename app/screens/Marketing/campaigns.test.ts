import { findTopUpBonusCents, getCampaignState } from './campaigns';
import { buildTopUpCampaign } from '../../../dev/testing/marketing';

it.each([
  ['2026-02-28T23:59:59+08:00', true, 'upcoming'],
  ['2026-03-01T00:00:00+08:00', true, 'running'],
  ['2026-03-15T00:00:00+08:00', false, 'disabled'],
  ['2026-04-01T00:00:00+08:00', true, 'ended'],
  ['2026-04-01T00:00:00+08:00', false, 'ended'],
])('a March campaign at %s with active %p is %s', (time, active, state) => {
  expect(getCampaignState(buildTopUpCampaign({ active }), Date.parse(time))).toBe(state);
});

it.each([
  [9999, 0],
  [10000, 500],
  [50000, 2000],
])('a top-up of %p fen gets the largest bonus that it reaches, %p', (topUpCents, bonusCents) => {
  const campaigns = [buildTopUpCampaign(), buildTopUpCampaign({ params: { minTopupCents: 10000, bonusCents: 500 } })];

  expect(findTopUpBonusCents(campaigns, topUpCents)).toBe(bonusCents);
});

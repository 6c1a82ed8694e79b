import { buildCampaignSchema, getDefaultValues, parseTime } from './campaignSchema';
import { buildTopUpCampaign } from '../../../dev/testing/marketing';

const schema = buildCampaignSchema('topup_bonus', 'en');
const values = getDefaultValues(buildTopUpCampaign(), '2026-03-10', 'en');

it.each([
  ['9:30', '09:30'],
  ['930', '09:30'],
  ['２３：５９', '23:59'],
  ['24:00', null],
  ['12:60', null],
  ['9', null],
])('parses the time %p as %p', (text, time) => {
  expect(parseTime(text)).toBe(time);
});

it('shows a campaign that ends at midnight as ending at 23:59 the day before', () => {
  expect(values).toMatchObject({ endDate: '2026-03-31', endTime: '23:59' });
});

it('keeps the period of an unedited campaign', () => {
  expect(schema.parse(values)).toMatchObject({
    startsAt: '2026-02-28T16:00:00.000Z',
    endsAt: '2026-03-31T16:00:00.000Z',
  });
});

it('refuses an end before the start', () => {
  const { error } = schema.safeParse({ ...values, endDate: '2026-02-28' });

  expect(error?.issues).toMatchObject([{ path: ['endDate'], message: 'marketing.invalidEnd' }]);
});

import { defineScenes } from '../support/defineScenes';
import { fillField, openAsOwner, pressRecord } from '../support/steps';

defineScenes('marketing', {
  overview: [openAsOwner, 'account.tabs.Marketing'],
  menu: ['marketing.create'],
  'coupon-invalid': ['marketing.coupons.create', 'common.save'],
  calendar: ['marketing.coupons.validTo'],
  discard: ['common.close', fillField('marketing.name', '新年'), 'common.back'],
  'points-rules': ['common.discard.confirm', 'marketing.points.title'],
  plans: ['common.back', 'marketing.plans.title'],
  plan: [pressRecord('plan')],
  campaigns: ['common.back', 'common.back', 'marketing.campaigns.title'],
  campaign: [pressRecord('campaign')],
  coupons: ['common.back', 'common.back', 'marketing.coupons.title'],
  coupon: [pressRecord('coupon')],
  'coupon-edit': ['common.edit'],
  'coupon-issue': ['common.close', 'marketing.issue.title'],
});

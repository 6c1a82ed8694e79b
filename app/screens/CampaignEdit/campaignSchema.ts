import { z } from 'zod';

import type { CampaignInput, CampaignKind } from '@/api';
import { type Campaign, getLastInstant } from '@/screens/Marketing/campaigns';
import { buildDiscountSchema, formatDiscountInput } from '@/screens/Marketing/schemas';
import { addDays, buildStoreTimestamp, formatTime, getStoreDate, type StoreDate } from '@/utils/dates';
import { amountSchema, buildParsedSchema, ignoreField, nameSchema, positiveAmountSchema } from '@/utils/formSchemas';
import { formatYuan } from '@/utils/money';
import { normalizeDigits } from '@/utils/text';

const MINUTE_MS = 60_000;
const DEFAULT_DAY_COUNT = 7;

/** Converts `9:30`, or `930` from a number pad, to `09:30`. */
export function parseTime(text: string): string | null {
  const [, hours, minutes] = /^([01]?\d|2[0-3]):?([0-5]\d)$/.exec(normalizeDigits(text)) ?? [];
  return hours === undefined ? null : `${hours.padStart(2, '0')}:${minutes}`;
}

const timeSchema = buildParsedSchema(parseTime, 'marketing.campaigns.invalidTime');

export function buildCampaignSchema(kind: CampaignKind, language: string) {
  const isDiscount = kind === 'discount';
  return z
    .object({
      name: nameSchema,
      discountPct: isDiscount ? buildDiscountSchema(language) : ignoreField(0),
      categoryIds: z.array(z.string()),
      minTopupCents: isDiscount ? ignoreField(0) : amountSchema,
      bonusCents: isDiscount ? ignoreField(0) : positiveAmountSchema,
      startDate: z.string(),
      startTime: timeSchema,
      endDate: z.string(),
      endTime: timeSchema,
      active: z.boolean(),
    })
    .transform(({ discountPct, categoryIds, minTopupCents, bonusCents, ...values }, context): CampaignInput => {
      const startMs = Date.parse(buildStoreTimestamp(values.startDate, values.startTime));
      // The form's end time is the last minute included, so 23:59 runs until midnight.
      const endMs = Date.parse(buildStoreTimestamp(values.endDate, values.endTime)) + MINUTE_MS;
      if (endMs <= startMs) {
        context.addIssue({ code: 'custom', path: ['endDate'], message: 'marketing.invalidEnd' });
      }
      return {
        kind,
        name: values.name,
        active: values.active,
        params: isDiscount ? { discountPct, categoryIds } : { minTopupCents, bonusCents },
        startsAt: new Date(startMs).toISOString(),
        endsAt: new Date(endMs).toISOString(),
      };
    });
}

type CampaignFormValues = z.input<ReturnType<typeof buildCampaignSchema>>;

export function getDefaultValues(
  campaign: Campaign | undefined,
  today: StoreDate,
  language: string
): CampaignFormValues {
  const discount = campaign?.kind === 'discount' ? campaign.params : undefined;
  const topUp = campaign?.kind === 'topup_bonus' ? campaign.params : undefined;
  return {
    name: campaign?.name ?? '',
    discountPct: formatDiscountInput(discount?.discountPct, language),
    categoryIds: discount?.categoryIds ?? [],
    minTopupCents: topUp ? formatYuan(topUp.minTopupCents) : '',
    bonusCents: topUp ? formatYuan(topUp.bonusCents) : '',
    startDate: campaign ? getStoreDate(campaign.startsAt) : today,
    startTime: campaign ? formatTime(campaign.startsAt) : '00:00',
    endDate: campaign ? getStoreDate(getLastInstant(campaign)) : addDays(today, DEFAULT_DAY_COUNT - 1),
    endTime: campaign ? formatTime(getLastInstant(campaign)) : '23:59',
    active: campaign?.active ?? true,
  };
}

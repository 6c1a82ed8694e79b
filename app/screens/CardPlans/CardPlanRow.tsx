import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardPlanOutput } from '@/api';
import { Badge, IconCircle, ListRow } from '@/components';
import { formatPlanBenefit, formatPlanValidity } from '@/screens/Marketing/marketingText';
import { formatShortMoney } from '@/utils/money';

const PLAN_ICONS = {
  stored_value: { icon: 'wallet', tone: 'warning' },
  discount: { icon: 'sale', tone: 'primary' },
  visit: { icon: 'ticket-confirmation', tone: 'info' },
} as const;

export function CardPlanRow({ plan, ...rowProps }: { plan: CardPlanOutput } & Partial<ComponentProps<typeof ListRow>>) {
  const { t, i18n } = useTranslation();
  return (
    <ListRow
      leading={<IconCircle {...PLAN_ICONS[plan.type]} />}
      title={plan.name}
      badge={plan.retired && <Badge tone="neutral" label={t('marketing.plans.retired')} />}
      subtitle={`${formatPlanBenefit(plan, t, i18n.language)} · ${formatPlanValidity(plan, t)}`}
      value={formatShortMoney(plan.priceCents)}
      detail={t(`marketing.plans.types.${plan.type}`)}
      {...rowProps}
    />
  );
}

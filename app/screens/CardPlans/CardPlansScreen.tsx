import { api, type CardPlanOutput, MAX_PAGE_SIZE, usePagedList } from '@/api';
import type { StackScreenProps } from '@/navigation';
import { MarketingListScreen } from '@/screens/Marketing/MarketingListScreen';

import { CardPlanRow } from './CardPlanRow';
import { PLAN_TYPES } from './planTypes';

function comparePlans(first: CardPlanOutput, second: CardPlanOutput): number {
  return (
    Number(first.retired) - Number(second.retired) ||
    PLAN_TYPES.indexOf(first.type) - PLAN_TYPES.indexOf(second.type) ||
    first.priceCents - second.priceCents
  );
}

export function CardPlansScreen({ navigation }: StackScreenProps<'CardPlans'>) {
  const list = usePagedList(api.endpoints.listCardPlans, { limit: MAX_PAGE_SIZE });
  return (
    <MarketingListScreen
      section="plans"
      icon="card-account-details"
      list={{ ...list, items: [...list.items].sort(comparePlans) }}
      renderItem={(plan) => <CardPlanRow plan={plan} onPress={() => navigation.navigate('CardPlanEdit', { plan })} />}
      onCreate={() => navigation.navigate('CardPlanEdit')}
    />
  );
}

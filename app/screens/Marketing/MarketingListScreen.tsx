import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type IconName,
  MessageView,
  type PagedItems,
  PagedList,
  Screen,
  StackHeader,
  SubmitButton,
} from '@/components';

interface MarketingListScreenProps<Item> {
  section: 'plans' | 'coupons' | 'campaigns';
  icon: IconName;
  list: PagedItems<Item>;
  renderItem: (item: Item) => ReactElement;
  onCreate: () => void;
}

/** The layout that the lists of card plans, coupons and campaigns share. */
export function MarketingListScreen<Item extends { id: string }>({
  section,
  icon,
  list,
  renderItem,
  onCreate,
}: MarketingListScreenProps<Item>) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<StackHeader title={t(`marketing.${section}.title`)} />}
      footer={<SubmitButton icon="plus" label={t(`marketing.${section}.create`)} onPress={onCreate} />}
      isScrollable={false}
    >
      <PagedList
        list={list}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderItem(item)}
        emptyView={
          <MessageView
            icon={icon}
            title={t(`marketing.${section}.empty`)}
            message={t(`marketing.${section}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}

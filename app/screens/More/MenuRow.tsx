import type { ReactElement } from 'react';

import { Badge, type IconName, ListRow } from '@/components';
import type { Tone } from '@/config/theme';
import { useAppNavigation } from '@/navigation';

export interface MenuBadge {
  label: string;
  tone: Tone;
}

interface MenuRowProps {
  route: 'Orders' | 'Shift' | 'Staff' | 'Devices' | 'PaymentAccounts' | 'Export' | 'Settings' | 'About';
  icon: IconName;
  title: string;
  subtitle: string;
  badge?: MenuBadge;
}

export function MenuRow({ route, badge, ...props }: MenuRowProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow {...props} detail={badge && <Badge {...badge} />} hasChevron onPress={() => navigation.navigate(route)} />
  );
}

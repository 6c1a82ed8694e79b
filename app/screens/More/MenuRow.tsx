import type { ReactElement } from 'react';

import { Badge, type IconName, ListRow } from '@/components';
import type { Tone } from '@/config/theme';

export interface MenuBadge {
  label: string;
  tone: Tone;
}

export interface MenuEntryProps {
  onPress(): void;
}

interface MenuRowProps extends MenuEntryProps {
  icon: IconName;
  title: string;
  subtitle: string;
  badge?: MenuBadge;
}

export function MenuRow({ badge, ...props }: MenuRowProps): ReactElement {
  return <ListRow {...props} detail={badge && <Badge {...badge} />} hasChevron />;
}

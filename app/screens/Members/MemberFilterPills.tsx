import { useTranslation } from 'react-i18next';

import type { MemberFilter } from '@/api';
import { PillSelect } from '@/components';

const FILTERS: MemberFilter[] = ['all', 'has_balance', 'has_debt', 'birthday_this_month', 'inactive'];

export function MemberFilterPills(props: { value: MemberFilter; onChange: (filter: MemberFilter) => void }) {
  const { t } = useTranslation();
  return <PillSelect options={FILTERS.map((value) => ({ value, label: t(`members.filters.${value}`) }))} {...props} />;
}

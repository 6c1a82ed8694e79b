import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderKind, OrderStatus, PaymentMethod } from '@/api';
import { DateRangePill, type Option, OptionSheet, Pill, PillRow } from '@/components';
import type { OrderFilters } from '@/navigation/screens/orders';

const METHODS: PaymentMethod[] = ['cash', 'wechat', 'alipay', 'bestpay', 'stored_value', 'on_account', 'external'];
const STATUSES: OrderStatus[] = ['paid', 'pending', 'partially_refunded', 'refunded', 'failed'];
const KINDS: OrderKind[] = ['sale', 'topup', 'card', 'debt_settlement'];
/** Filters that another screen or a notice sets. Here they can only be removed. */
const LINKED_FILTERS = [
  'needsReview',
  'memberId',
  'clerkId',
  'serviceStaffId',
  'productId',
  'hasCoupon',
  'hasDiscount',
  'hasRefund',
] as const;

interface OptionPillProps<Value> {
  title: string;
  allLabel: string;
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value | undefined) => void;
}

function OptionPill<Value>({ title, allLabel, options, value, onChange }: OptionPillProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <Pill
        label={selectedOption?.label ?? allLabel}
        isSelected={selectedOption !== undefined}
        hasDropdown
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | undefined>
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={[{ value: undefined, label: allLabel }, ...options]}
        value={selectedOption?.value}
        onSelect={onChange}
      />
    </>
  );
}

interface FilterPillsProps {
  filters: OrderFilters;
  subjectName?: string;
  onChange: (filters: OrderFilters) => void;
}

export function FilterPills({ filters, subjectName, onChange }: FilterPillsProps) {
  const { t } = useTranslation();
  const { from, to } = filters;
  const changeFilters = (changes: OrderFilters) => onChange({ ...filters, ...changes });

  return (
    <PillRow>
      {LINKED_FILTERS.filter((name) => filters[name]).map((name) => (
        <Pill
          key={name}
          icon="close"
          label={t(`orders.filters.${name}`, { subjectName })}
          aria-label={t('orders.filters.remove', { name: t(`orders.filters.${name}`, { subjectName }) })}
          isSelected
          onPress={() => changeFilters({ [name]: undefined })}
        />
      ))}
      <DateRangePill value={from && to ? { from, to } : undefined} onChange={changeFilters} />
      <OptionPill
        title={t('orders.filters.method')}
        allLabel={t('orders.filters.allMethods')}
        options={METHODS.map((value) => ({ value, label: t(`common.methods.${value}`) }))}
        value={filters.method}
        onChange={(method) => changeFilters({ method })}
      />
      <OptionPill
        title={t('orders.filters.status')}
        allLabel={t('orders.filters.allStatuses')}
        options={STATUSES.map((value) => ({ value, label: t(`orders.statuses.${value}`) }))}
        value={filters.status}
        onChange={(status) => changeFilters({ status })}
      />
      <OptionPill
        title={t('orders.filters.kind')}
        allLabel={t('orders.filters.allKinds')}
        options={KINDS.map((value) => ({ value, label: t(`orders.kinds.${value}`) }))}
        value={filters.kind}
        onChange={(kind) => changeFilters({ kind })}
      />
    </PillRow>
  );
}

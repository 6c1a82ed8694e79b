import type { Permission, Session } from '@/api';

interface SessionOverrides {
  staff?: Partial<Session['staff']>;
  store?: Partial<Session['store']>;
}

/** The owner of a fruit store. */
export function buildSession({ staff, store }: SessionOverrides = {}): Session {
  return {
    staff: {
      id: 'staff-owner',
      storeId: 'store-1',
      name: 'Chen',
      phone: '13800138000',
      role: 'owner',
      permissions: [],
      active: true,
      createdAt: '2026-01-01T00:00:00Z',
      ...staff,
    },
    store: {
      id: 'store-1',
      name: 'Sunrise Fruit',
      industry: 'produce',
      edition: 'industry',
      pointsPerYuan: '1',
      receiptHeader: '',
      receiptFooter: '',
      prepaymentTerms: '',
      autoPrint: true,
      scaleLabelLayout: null,
      scaleLabelPrefix: '2',
      externalPaymentsEnabled: false,
      reportEmail: null,
      createdAt: '2026-01-01T00:00:00Z',
      ...store,
    },
  };
}

export function buildClerkSession(permissions: Permission[] = []): Session {
  return buildSession({ staff: { id: 'staff-clerk', name: 'Lin', phone: '13900139000', role: 'clerk', permissions } });
}

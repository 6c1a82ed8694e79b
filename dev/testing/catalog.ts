import type { CategoryOutput, DiscountCampaignOutput, ProductOutput, StaffNameOutput } from '@/api';

import { StandInServer } from './StandInServer';

/** A counted product at ¥12.50. Its id defaults to its name in lower case. */
export function buildProduct(overrides: Partial<ProductOutput> = {}): ProductOutput {
  const name = overrides.name ?? 'Strawberries';
  return {
    id: name.toLowerCase(),
    categoryId: null,
    name,
    pinyinInitials: '',
    priceCents: 1250,
    costCents: null,
    barcode: null,
    plu: null,
    unit: 'box',
    weighed: false,
    isService: false,
    stock: null,
    lowStockThreshold: null,
    photoUrl: null,
    archived: false,
    ...overrides,
  };
}

/** 10% off everything during March 2026, the month of TEST_NOW. */
export function buildDiscountCampaign(overrides: Partial<DiscountCampaignOutput> = {}): DiscountCampaignOutput {
  return {
    id: 'campaign-1',
    name: 'Spring sale',
    kind: 'discount',
    params: { discountPct: 10, categoryIds: [] },
    startsAt: '2026-03-01T00:00:00+08:00',
    endsAt: '2026-04-01T00:00:00+08:00',
    active: true,
    ...overrides,
  };
}

export interface ServedCatalog {
  version?: number;
  products?: ProductOutput[];
  categories?: CategoryOutput[];
  campaigns?: DiscountCampaignOutput[];
  staffNames?: StaffNameOutput[];
}

/** Sets the replies that fill the phone's catalog cache. */
export function serveCatalog(
  { version = 1, products = [], categories = [], campaigns = [], staffNames = [] }: ServedCatalog,
  server = new StandInServer()
): StandInServer {
  return server
    .on('GET /catalog', { version, categories, items: products, nextCursor: null })
    .on('GET /campaigns', { items: campaigns, nextCursor: null })
    .on('GET /staff/names', { items: staffNames, nextCursor: null });
}

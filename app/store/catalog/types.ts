import type { ProductOutput } from '@/api';

/** A product without its cost, because owners and clerks share one cache on a phone. */
export type CatalogProduct = Omit<ProductOutput, 'costCents'>;

export interface CatalogCategory {
  id: string;
  name: string;
  sort: number;
}

export interface DiscountCampaign {
  name: string;
  discountPct: number;
  categoryIds: string[];
  startsAt: string;
  endsAt: string;
}

export interface StaffName {
  id: string;
  name: string;
}

/** Everything that Checkout needs in order to sell offline. */
export interface Catalog {
  /** The server's catalog version that `products` includes. */
  version: number;
  /** In order of arrival. A product never changes its index, so an update rewrites only its own stored chunk. */
  products: CatalogProduct[];
  categories: CatalogCategory[];
  campaigns: DiscountCampaign[];
  staffNames: StaffName[];
}

export type CatalogStatus = 'loading' | 'ready' | 'failed';

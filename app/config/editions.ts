import type { Edition, Industry } from '@/api';

export interface EditionFeatures {
  /** New products are sold by weight unless changed. */
  defaultsToWeighed: boolean;
  /** Checkout leads with barcode scanning. */
  scansFirst: boolean;
  /** A table number on the order, a note per line and a kitchen ticket. */
  hasTables: boolean;
  /** Service items with a staff picker. */
  hasServices: boolean;
  /** A licence plate on the member and the order, and labor separated from parts on the receipt. */
  hasLicencePlates: boolean;
}

const STANDARD_FEATURES: EditionFeatures = {
  defaultsToWeighed: false,
  scansFirst: false,
  hasTables: false,
  hasServices: false,
  hasLicencePlates: false,
};

const INDUSTRY_FEATURES: Record<Industry, EditionFeatures> = {
  retail: { ...STANDARD_FEATURES, scansFirst: true },
  convenience: { ...STANDARD_FEATURES, scansFirst: true },
  restaurant: { ...STANDARD_FEATURES, hasTables: true },
  salon: { ...STANDARD_FEATURES, hasServices: true },
  produce: { ...STANDARD_FEATURES, defaultsToWeighed: true },
  auto: { ...STANDARD_FEATURES, hasServices: true, hasLicencePlates: true },
};

export function getEditionFeatures(store: { industry: Industry; edition: Edition } | null): EditionFeatures {
  return store?.edition === 'industry' ? INDUSTRY_FEATURES[store.industry] : STANDARD_FEATURES;
}

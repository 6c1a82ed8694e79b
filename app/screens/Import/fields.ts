import type { TFunction } from 'i18next';

import type { ColumnMapping, ImportKind } from './importApi';

export const IMPORT_FIELDS = {
  products: [
    'name',
    'price',
    'category',
    'barcode',
    'specification',
    'unit',
    'cost',
    'stock',
    'lowStockThreshold',
    'plu',
    'weighed',
    'isService',
    'status',
  ],
  members: [
    'name',
    'phone',
    'cardNumber',
    'balance',
    'principal',
    'bonus',
    'points',
    'debt',
    'birthday',
    'licencePlate',
  ],
} as const;

export function getFieldLabel(t: TFunction, kind: ImportKind, field: string): string {
  return t(`imports.${kind}.fields.${field}`, { defaultValue: field });
}

export function findField(mapping: ColumnMapping, columnIndex: number): string | null {
  return Object.keys(mapping).find((field) => mapping[field] === columnIndex) ?? null;
}

/** Assigns a column to `field`, or to none. A field has one column, and a column has one field. */
export function assignColumn(mapping: ColumnMapping, columnIndex: number, field: string | null): ColumnMapping {
  const otherColumns = Object.fromEntries(Object.entries(mapping).filter(([, index]) => index !== columnIndex));
  return field === null ? otherColumns : { ...otherColumns, [field]: columnIndex };
}

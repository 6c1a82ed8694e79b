import type { TFunction } from 'i18next';

import type { ScaleLabelLayout } from '@/api';

/** `FFWWWWWNNNNNC` becomes "13 digits: 5-digit code + weight". */
export function describeScaleLabelLayout(layout: ScaleLabelLayout | null, t: TFunction): string {
  if (!layout) {
    return t('account.settings.scaleLabels.off');
  }
  const valueFields = layout.match(/N+|E+/g) ?? [];
  return t('account.settings.scaleLabels.description', {
    length: layout.length,
    codeLength: layout.replace(/[^W]/g, '').length,
    values: valueFields
      .map((field) =>
        t(field.startsWith('N') ? 'account.settings.scaleLabels.weight' : 'account.settings.scaleLabels.amount')
      )
      .join(' + '),
  });
}

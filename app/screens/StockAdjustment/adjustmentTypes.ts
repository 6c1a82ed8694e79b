import type { StockAdjustmentInput } from '@/api';
import type { IconName } from '@/components';
import type { Tone } from '@/config/theme';

export type AdjustmentType = StockAdjustmentInput['type'];

export const ADJUSTMENT_TYPES: readonly AdjustmentType[] = ['receipt', 'count', 'waste'];

export const ADJUSTMENT_STYLES: Record<AdjustmentType, { icon: IconName; tone: Tone }> = {
  receipt: { icon: 'truck-outline', tone: 'success' },
  count: { icon: 'clipboard-check-outline', tone: 'info' },
  waste: { icon: 'delete-outline', tone: 'warning' },
};

/** Returns the stock, in thousandths, that an adjustment of `qtyThousandths` leaves. */
export function computeAdjustedStock(type: AdjustmentType, stockThousandths: number, qtyThousandths: number): number {
  if (type === 'count') {
    return qtyThousandths;
  }
  return type === 'receipt' ? stockThousandths + qtyThousandths : stockThousandths - qtyThousandths;
}

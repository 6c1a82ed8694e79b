export const PAPER_WIDTHS_MM = [58, 80] as const;
export type PaperWidthMm = (typeof PAPER_WIDTHS_MM)[number];

/** Columns per line in Font A. A Chinese character takes two. */
export const COLUMN_COUNTS: Record<PaperWidthMm, number> = { 58: 32, 80: 48 };

export interface TextStyle {
  isBold?: boolean;
  /** `tall` doubles the height; `large` doubles both dimensions and halves the column count. */
  size?: 'normal' | 'tall' | 'large';
}

/** One element of a printout, independent of the paper width. */
export type PrintBlock =
  | ({ type: 'text'; text: string; isCentered?: boolean; indentColumns?: number } & TextStyle)
  | ({ type: 'row'; label: string; value: string } & TextStyle)
  /** A sale line: the name at the left, then the detail and the amount at the right. */
  | { type: 'item'; name: string; detail: string; amount: string }
  /** Centered and large, or only tall if a large title would not fit on one line. */
  | { type: 'title'; text: string }
  | { type: 'rule' };

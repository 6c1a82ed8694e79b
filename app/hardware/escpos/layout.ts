import type { PrintBlock, TextStyle } from './document';
import { countColumns, sanitizeText, wrapText } from './text';

/** One printed line. Its text is sanitized and fits the paper. */
export interface PrintLine extends TextStyle {
  text: string;
  isCentered?: boolean;
}

const ITEM_AMOUNT_COLUMNS = 9;

function padLeft(text: string, columnCount: number): string {
  return ' '.repeat(Math.max(0, columnCount - countColumns(text))) + text;
}

/** The value shares the label's last line if it fits there, and otherwise follows on its own lines. */
function layOutRow(label: string, value: string, columnCount: number): string[] {
  const labelLines = wrapText(label, columnCount);
  const lastLine = labelLines[labelLines.length - 1] ?? '';
  const remainingColumns = columnCount - countColumns(lastLine);
  if (value === '') {
    return labelLines;
  }
  if (countColumns(value) < remainingColumns) {
    return [...labelLines.slice(0, -1), lastLine + padLeft(value, remainingColumns)];
  }
  return [...labelLines, ...wrapText(value, columnCount).map((line) => padLeft(line, columnCount))];
}

function layOutBlock(block: PrintBlock, paperColumnCount: number): PrintLine[] {
  if (block.type === 'rule') {
    return [{ text: '-'.repeat(paperColumnCount) }];
  }
  if (block.type === 'title') {
    const size = countColumns(sanitizeText(block.text)) <= paperColumnCount / 2 ? 'large' : 'tall';
    return layOutBlock({ type: 'text', text: block.text, isCentered: true, isBold: true, size }, paperColumnCount);
  }
  if (block.type === 'item') {
    const figures = `${sanitizeText(block.detail)} ${padLeft(sanitizeText(block.amount), ITEM_AMOUNT_COLUMNS - 1)}`;
    return layOutRow(sanitizeText(block.name), figures, paperColumnCount).map((text) => ({ text }));
  }
  const { isBold, size } = block;
  const columnCount = size === 'large' ? paperColumnCount / 2 : paperColumnCount;
  if (block.type === 'row') {
    const lines = layOutRow(sanitizeText(block.label), sanitizeText(block.value), columnCount);
    return lines.map((text) => ({ text, isBold, size }));
  }
  const { isCentered, indentColumns = 0 } = block;
  return block.text
    .split('\n')
    .flatMap((paragraph) => wrapText(sanitizeText(paragraph), columnCount - indentColumns))
    .map((text) => ({ text: ' '.repeat(indentColumns) + text, isCentered, isBold, size }));
}

export function layOutBlocks(blocks: PrintBlock[], columnCount: number): PrintLine[] {
  return blocks.flatMap((block) => layOutBlock(block, columnCount));
}

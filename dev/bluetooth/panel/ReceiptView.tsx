import type { ReactElement } from 'react';

import { parseEscPos, type PrintedLine, type Printout } from '../parseEscPos';

const COLUMN_WIDTH_PX = 7;
const ROW_HEIGHT_PX = 17;
const FONT_SIZE_PX = 13.5;
const NARROW_COLUMN_COUNT = 32;

/** Puts each character in a cell of one or two columns, as the printer's fixed-width font does. */
function LineView({
  line,
  rowIndex,
  paperColumnCount,
}: {
  line: PrintedLine;
  rowIndex: number;
  paperColumnCount: number;
}) {
  const { alignment, columnCount, heightScale, isBold, text, widthScale } = line;
  const freeColumns = paperColumnCount - columnCount * widthScale;
  const indentColumns = { left: 0, center: freeColumns / 2, right: freeColumns }[alignment];
  let column = 0;
  const cellCentersPx = Array.from(text, (character) => {
    const cellColumns = character > '~' ? 2 : 1;
    column += cellColumns;
    return (column - cellColumns / 2) * COLUMN_WIDTH_PX;
  });
  return (
    <text
      transform={`translate(${indentColumns * COLUMN_WIDTH_PX} ${
        rowIndex * ROW_HEIGHT_PX
      }) scale(${widthScale} ${heightScale})`}
      x={cellCentersPx.join(' ')}
      y={FONT_SIZE_PX}
      fontWeight={isBold ? 700 : 400}
    >
      {text}
    </text>
  );
}

function PrintoutView({ printout, byteCount }: { printout: Printout; byteCount: number }): ReactElement {
  const { lines, isCut, isDrawerOpened } = printout;
  const paperColumnCount = Math.max(NARROW_COLUMN_COUNT, ...lines.map((line) => line.columnCount * line.widthScale));
  const countRows = (lineCount: number) => lines.slice(0, lineCount).reduce((sum, line) => sum + line.heightScale, 0);
  return (
    <>
      <svg
        width={paperColumnCount * COLUMN_WIDTH_PX}
        height={countRows(lines.length) * ROW_HEIGHT_PX}
        fontSize={FONT_SIZE_PX}
      >
        {lines.map((line, index) => (
          <LineView key={index} line={line} rowIndex={countRows(index)} paperColumnCount={paperColumnCount} />
        ))}
      </svg>
      <small>
        {byteCount} bytes · {isCut ? 'cut' : 'incomplete'}
        {isDrawerOpened && ' · drawer opened'}
      </small>
    </>
  );
}

/** Draws the bytes that the printer received, or the reason why a printer would garble them. */
export function ReceiptView({ job }: { job: number[] }): ReactElement {
  let content: ReactElement;
  try {
    content = <PrintoutView printout={parseEscPos(job)} byteCount={job.length} />;
  } catch (error) {
    content = <pre role="alert">{String(error)}</pre>;
  }
  return (
    <figure className="receipt" aria-label="Receipt">
      {content}
    </figure>
  );
}

import type { ReactElement } from 'react';

import type { FakePrinter, FakePrinterFault } from '../FakePrinter';
import { PowerSwitch, Select } from './controls';
import { ReceiptView } from './ReceiptView';
import { usePeripheral } from './usePeripheral';

const SHOWN_JOB_COUNT = 5;
const FAULT_LABELS: Record<FakePrinterFault, string> = {
  none: 'None',
  paperOut: 'Out of paper',
  coverOpen: 'Cover open',
  dropsLink: 'Link drops while printing',
  noStatusReply: 'No status reply',
};

export function PrinterSection({ printer }: { printer: FakePrinter }): ReactElement {
  usePeripheral(printer);
  const receipts = printer.jobs.map((job, index) => <ReceiptView key={index} job={job} />);
  return (
    <section className="hardware">
      <h2>Printer</h2>
      <PowerSwitch peripheral={printer} />
      <Select
        label="Fault"
        labelsByValue={FAULT_LABELS}
        value={printer.fault}
        onChange={(fault) => printer.setFault(fault)}
      />
      {receipts.length === 0 ? (
        <p>Receipts appear here, drawn from the bytes that the printer receives.</p>
      ) : (
        <button onClick={() => printer.clearJobs()}>Clear the receipts</button>
      )}
      {receipts.slice(-SHOWN_JOB_COUNT).reverse()}
    </section>
  );
}

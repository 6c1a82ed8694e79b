import { buildKitchenTicket, buildSummary } from './staffPrintouts';
import { buildOrder, buildOrderLine } from '../../../dev/testing/orders';
import { buildReceiptContext, joinLines, printText, RULE } from '../../../dev/testing/receipts';

it('prints the table, dishes and notes on a kitchen ticket, without prices', () => {
  const order = buildOrder({ tableNo: 'A8', lines: [buildOrderLine({ name: 'Noodles', qty: '2', note: 'No chili' })] });

  expect(printText(buildKitchenTicket(buildReceiptContext(), order))).toBe(
    joinLines(
      'Kitchen ticket',
      'Table A8',
      RULE,
      'Noodles x 2',
      '* No chili',
      RULE,
      'No. 7F3A9C21',
      'Printed 2026-03-10 12:00'
    )
  );
});

it('prints the sections of a summary and omits an empty one', () => {
  const sections = [
    { rows: [{ label: 'Revenue', value: '¥60.00' }] },
    { rows: [] },
    { title: 'Methods', rows: [{ label: 'Cash', value: '¥30.00' }] },
  ];

  expect(printText(buildSummary(buildReceiptContext(), { title: 'Report', sections }))).toContain(
    joinLines('Report', RULE, 'Revenue ￥60.00', RULE, 'Methods', 'Cash ￥30.00', RULE)
  );
});

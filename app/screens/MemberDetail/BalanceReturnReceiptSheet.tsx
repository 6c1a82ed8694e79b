import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type BalanceReturnOutput, useGetBalanceReturnQuery } from '@/api';
import { AmountDisplay, BottomSheet, Button, ListSkeleton, Notice, QueryView, Text } from '@/components';
import { type PrintResult, usePrinter } from '@/hardware';
import { useSession } from '@/store';
import { formatDateTime } from '@/utils/dates';

import { BalanceReturnCalculation } from './BalanceReturnCalculation';

interface ReceiptSheetProps {
  balanceReturnId: string;
  /** The reply of a return that was just made. Its receipt is the original; any other is a copy. */
  newReturn?: BalanceReturnOutput;
  onClose: () => void;
}

export function BalanceReturnReceiptSheet({ balanceReturnId, newReturn, onClose }: ReceiptSheetProps) {
  const { t } = useTranslation();
  const query = useGetBalanceReturnQuery({ balanceReturnId }, { skip: !!newReturn });
  return (
    <BottomSheet isVisible title={t('members.ledger.types.balance_return')} onClose={onClose}>
      {newReturn ? (
        <Receipt balanceReturn={newReturn} isNew />
      ) : (
        <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />}>
          {(balanceReturn) => <Receipt balanceReturn={balanceReturn} isNew={false} />}
        </QueryView>
      )}
    </BottomSheet>
  );
}

function Receipt({ balanceReturn, isNew }: { balanceReturn: BalanceReturnOutput; isNew: boolean }) {
  const { t } = useTranslation();
  const { autoPrint } = useSession().store;
  const printer = usePrinter();
  const [isPrinting, setIsPrinting] = useState(false);
  const [printResult, setPrintResult] = useState<PrintResult>();
  const { method, payoutCents, staffName, createdAt } = balanceReturn;

  async function printReceipt() {
    setIsPrinting(true);
    setPrintResult(
      await printer.printBalanceReturn(balanceReturn, { isCopy: !isNew || printResult?.status === 'printed' })
    );
    setIsPrinting(false);
  }

  const printAutomatically = useEffectEvent(async () => {
    if (isNew && autoPrint) {
      await printReceipt();
    } else if (isNew && method === 'cash') {
      await printer.openDrawer();
    }
  });
  useEffect(() => {
    void printAutomatically();
  }, []);

  return (
    <>
      <Text variant="small" color="muted">
        {[
          t('members.balanceReturn.paidOut'),
          t(`members.balanceReturn.methods.${method}`),
          staffName,
          formatDateTime(createdAt),
        ].join(' · ')}
      </Text>
      <AmountDisplay cents={payoutCents} size={38} />
      <BalanceReturnCalculation {...balanceReturn} />
      {printResult?.status === 'failed' && <Notice tone="danger" message={printResult.message} />}
      {printer.isPaired && (
        <Button
          variant="secondary"
          icon="printer"
          label={t(isNew && !printResult ? 'common.print' : 'members.balanceReturn.reprint')}
          isLoading={isPrinting}
          onPress={printReceipt}
        />
      )}
    </>
  );
}

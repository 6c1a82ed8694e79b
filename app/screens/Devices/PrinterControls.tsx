import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill, useToast } from '@/components';
import { PAPER_WIDTHS_MM, usePrinter } from '@/hardware';
import { useAppDispatch, useAppSelector } from '@/store';
import { printerSettingsChanged, selectPrinterSettings } from '@/store/devices';

import { TestActionRow } from './TestActionRow';

export function PrinterControls() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { status, printTestPage } = usePrinter();
  const { paperWidthMm } = useAppSelector(selectPrinterSettings);
  const [isPrinting, setIsPrinting] = useState(false);

  async function testPrinter() {
    setIsPrinting(true);
    const result = await printTestPage();
    setIsPrinting(false);
    if (result.status === 'failed') {
      showToast(result.message, 'danger');
    } else {
      showToast(t('devices.printer.testSent'), 'success');
    }
  }

  return (
    <TestActionRow
      label={t('devices.printer.test')}
      isDisabled={isPrinting || status !== 'connected'}
      onTest={testPrinter}
    >
      {PAPER_WIDTHS_MM.map((widthMm) => (
        <Pill
          key={widthMm}
          label={`${widthMm} mm`}
          variant={widthMm === paperWidthMm ? 'tinted' : 'plain'}
          isSelected={widthMm === paperWidthMm}
          onPress={() => dispatch(printerSettingsChanged({ paperWidthMm: widthMm }))}
        />
      ))}
    </TestActionRow>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Grid, MessageView, Screen, StackHeader, SubmitButton, TextField } from '@/components';
import type { StackScreenProps } from '@/navigation';
import { NewProductSheet } from '@/screens/Checkout/entry/NewProductSheet';
import { useScanProduct } from '@/screens/Products/useScanProduct';

import { AdjustmentLine } from './AdjustmentLine';
import { ADJUSTMENT_STYLES } from './adjustmentTypes';
import { ProductPickerSheet } from './ProductPickerSheet';
import { ReceiptTotal } from './ReceiptTotal';
import { useAdjustmentForm } from './useAdjustmentForm';

export function StockAdjustmentScreen({ route }: StackScreenProps<'StockAdjustment'>): ReactElement {
  const { type, productId } = route.params;
  const { t } = useTranslation();
  const scanProduct = useScanProduct();
  const { control, lines, isSubmitting, error, addProductLine, deleteLine, submit } = useAdjustmentForm(
    type,
    productId
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [unknownBarcode, setUnknownBarcode] = useState<string>();

  async function addScannedProduct(): Promise<void> {
    const scan = await scanProduct();
    if (scan?.product) {
      addProductLine(scan.product, { isScanned: true });
    } else {
      setUnknownBarcode(scan?.barcode);
    }
  }

  return (
    <Screen
      header={<StackHeader title={t(`catalog.stock.${type}.title`)} />}
      footer={
        lines.length > 0 && (
          <>
            <ReceiptTotal control={control} />
            <SubmitButton
              label={t(`catalog.stock.${type}.submit`, { count: lines.length })}
              error={error}
              isLoading={isSubmitting}
              onPress={submit}
            />
          </>
        )
      }
    >
      <Grid>
        <Button variant="secondary" icon="barcode-scan" label={t('common.scan')} onPress={addScannedProduct} />
        <Button
          variant="secondary"
          icon="magnify"
          label={t('catalog.stock.choose')}
          onPress={() => setIsPickerOpen(true)}
        />
      </Grid>
      {lines.map((line, index) => (
        <AdjustmentLine
          key={line.id}
          control={control}
          type={type}
          index={index}
          productId={line.productId}
          onRemove={() => deleteLine(index)}
        />
      ))}
      {lines.length > 0 ? (
        <TextField
          control={control}
          name="reason"
          label={t('catalog.stock.note')}
          placeholder={t(`catalog.stock.${type}.notePlaceholder`)}
        />
      ) : (
        <MessageView
          {...ADJUSTMENT_STYLES[type]}
          title={t('catalog.stock.empty')}
          message={t(`catalog.stock.${type}.hint`)}
        />
      )}
      {isPickerOpen && (
        <ProductPickerSheet type={type} onSelect={addProductLine} onClose={() => setIsPickerOpen(false)} />
      )}
      {unknownBarcode && (
        <NewProductSheet
          barcode={unknownBarcode}
          onCreated={(product) => addProductLine(product, { isScanned: true })}
          onClose={() => setUnknownBarcode(undefined)}
        />
      )}
    </Screen>
  );
}

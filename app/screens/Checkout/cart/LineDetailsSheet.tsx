import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { AmountField, BottomSheet, Button, Row, TextField } from '@/components';
import { useAppDispatch, usePermission } from '@/store';
import { type CartLine, type CartLineEdit, getUnitPriceCents, lineRemoved } from '@/store/cart';
import { amountSchema, buildParsedSchema } from '@/utils/formSchemas';
import { formatMoney, formatYuan } from '@/utils/money';
import { formatQuantity, parseQuantity } from '@/utils/quantity';

const lineSchema = z.object({
  qtyThousandths: buildParsedSchema((text) => parseQuantity(text) || null, 'common.validation.quantity'),
  unitPriceCents: amountSchema,
});

interface LineDetailsSheetProps {
  line: CartLine;
  onSave: (edit: CartLineEdit) => void;
  onClose: () => void;
}

/** Edits a line's quantity and, with the `editPrice` permission, its unit price. */
export function LineDetailsSheet({ line, onSave, onClose }: LineDetailsSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const canEditPrice = usePermission('editPrice');
  const { product } = line;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(lineSchema),
    defaultValues: {
      qtyThousandths: formatQuantity(line.qtyThousandths),
      unitPriceCents: formatYuan(getUnitPriceCents(line)),
    },
  });
  const { dirtyFields, isDirty } = formState;

  const saveLine = handleSubmit(({ qtyThousandths, unitPriceCents }) => {
    const typedPriceCents = unitPriceCents === product?.priceCents ? null : unitPriceCents;
    onSave({ qtyThousandths, customPriceCents: dirtyFields.unitPriceCents ? typedPriceCents : line.customPriceCents });
    onClose();
  });

  function deleteLine() {
    onClose();
    dispatch(lineRemoved(line.id));
  }

  return (
    <BottomSheet
      isVisible
      title={line.name}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <Row>
          <Button variant="danger" label={t('checkout.line.remove')} onPress={deleteLine} style={styles.remove} />
          <Button label={t('common.done')} onPress={saveLine} style={styles.done} />
        </Row>
      }
    >
      <TextField
        control={control}
        name="qtyThousandths"
        label={t(product?.weighed ? 'checkout.line.weight' : 'checkout.line.quantity')}
        suffix={product?.unit}
        keyboardType="decimal-pad"
        selectTextOnFocus
      />
      {canEditPrice && (
        <AmountField
          control={control}
          name="unitPriceCents"
          label={t('checkout.line.unitPrice')}
          hint={product ? t('checkout.line.listPrice', { price: formatMoney(product.priceCents) }) : undefined}
          selectTextOnFocus
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  remove: { flex: 1 },
  done: { flex: 2 },
});

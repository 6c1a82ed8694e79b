import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OrderLineOutput, OrderOutput } from '@/api';
import { CheckIndicator, LabeledInput, ListGroup, ListRow, Stepper, SwitchRow } from '@/components';
import { spacing } from '@/config/theme';
import { formatLineQuantity, getLineName } from '@/screens/Orders/orderLabels';
import { formatMoney } from '@/utils/money';
import { formatQuantity, THOUSANDTHS_PER_UNIT } from '@/utils/quantity';

import {
  getRefundableLines,
  getRefundableQty,
  isCountedInUnits,
  parseLineQuantity,
  type RefundDraft,
} from './refundDraft';

interface LineChoiceProps {
  line: OrderLineOutput;
  /** Undefined while the line is not selected. */
  quantityText?: string;
  onChange: (quantityText: string | undefined) => void;
}

function LineChoice({ line, quantityText, onChange }: LineChoiceProps) {
  const { t } = useTranslation();
  const [isTyping, setIsTyping] = useState(false);
  const name = getLineName(t, line);
  const maxQty = getRefundableQty(line);
  const maxQuantity = formatLineQuantity(line, maxQty);
  const isSelected = quantityText !== undefined;
  const qty = isSelected ? parseLineQuantity(line, quantityText) : null;
  const hasInput = isSelected && (isTyping || qty === null || !isCountedInUnits(line));

  return (
    <>
      <View style={styles.choice}>
        <ListRow
          role="checkbox"
          aria-checked={isSelected}
          leading={<CheckIndicator isChecked={isSelected} />}
          title={name}
          subtitle={t('orders.refund.lineCaption', {
            quantity: maxQuantity,
            amount: formatMoney(line.netCents - line.refundedCents),
          })}
          style={styles.checkbox}
          onPress={() => onChange(isSelected ? undefined : formatQuantity(maxQty))}
        />
        {qty !== null && !hasInput && maxQty > THOUSANDTHS_PER_UNIT && (
          <View style={styles.stepper}>
            <Stepper
              name={name}
              value={formatQuantity(qty)}
              canDecrease={qty > THOUSANDTHS_PER_UNIT}
              canIncrease={qty < maxQty}
              onDecrease={() => onChange(formatQuantity(qty - THOUSANDTHS_PER_UNIT))}
              onIncrease={() => onChange(formatQuantity(qty + THOUSANDTHS_PER_UNIT))}
              onValuePress={() => setIsTyping(true)}
            />
          </View>
        )}
      </View>
      {hasInput && (
        <LabeledInput
          label={t('orders.refund.quantity')}
          aria-label={t('orders.refund.quantityLabel', { name })}
          keyboardType="decimal-pad"
          selectTextOnFocus
          autoFocus={isTyping}
          suffix={line.unit}
          value={quantityText}
          error={qty === null ? t('orders.refund.quantityError', { quantity: maxQuantity }) : undefined}
          style={styles.input}
          onChangeText={(text) => {
            setIsTyping(true);
            onChange(text);
          }}
        />
      )}
    </>
  );
}

export interface DraftEditorProps {
  order: OrderOutput;
  draft: RefundDraft;
  onChange: (changes: Partial<RefundDraft>) => void;
}

export function RefundLinePicker({ order, draft, onChange }: DraftEditorProps) {
  const { t } = useTranslation();
  const lines = getRefundableLines(order);
  return (
    <>
      <ListGroup>
        {lines.map((line) => (
          <LineChoice
            key={line.id}
            line={line}
            quantityText={draft.quantityTexts[line.id]}
            onChange={(text) => onChange({ quantityTexts: { ...draft.quantityTexts, [line.id]: text } })}
          />
        ))}
      </ListGroup>
      {lines.some((line) => line.productId !== null && !line.isService) && (
        <SwitchRow
          label={t('orders.refund.restock')}
          value={draft.restock}
          onChange={(restock) => onChange({ restock })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center' },
  checkbox: { flex: 1 },
  stepper: { paddingRight: spacing.md },
  input: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MethodAmountOutput, PaymentMethod } from '@/api';
import { Card, ProgressBar, Row, Text, Touchable } from '@/components';
import { sizes, spacing, type ColorName } from '@/config/theme';
import { sumIntegers } from '@/utils/fixedPoint';
import { formatMoney } from '@/utils/money';

const BAR_COLORS: Record<PaymentMethod, ColorName> = {
  wechat: 'success',
  alipay: 'info',
  bestpay: 'danger',
  cash: 'muted',
  stored_value: 'warning',
  on_account: 'primaryText',
  external: 'text',
};

interface MethodSharesProps {
  amounts: MethodAmountOutput[];
  onMethodPress: (method: PaymentMethod) => void;
}

export function MethodShares({ amounts, onMethodPress }: MethodSharesProps) {
  const { t } = useTranslation();
  const positiveTotalCents = sumIntegers(amounts.map(({ amountCents }) => Math.max(0, amountCents)));
  return (
    <Card>
      <Text role="heading" weight="bold">
        {t('reports.byMethod')}
      </Text>
      {amounts.map(({ method, amountCents }) => (
        <Touchable key={method} onPress={() => onMethodPress(method)} style={styles.method}>
          <Row gap={spacing.xs}>
            <Text variant="small" style={styles.name}>
              {t(`common.methods.${method}`)}
            </Text>
            <Text variant="small" weight="bold">
              {formatMoney(amountCents)}
            </Text>
            {amountCents > 0 && (
              <Text variant="small" color="muted">
                {Math.round((amountCents / positiveTotalCents) * 100)}%
              </Text>
            )}
          </Row>
          <ProgressBar
            label={t(`common.methods.${method}`)}
            value={amountCents}
            max={positiveTotalCents}
            color={BAR_COLORS[method]}
          />
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  method: { minHeight: sizes.touchTarget, justifyContent: 'center', gap: spacing.xs },
  name: { flex: 1 },
});

import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, formatDateRange, Row, Text } from '@/components';
import { makeStyles, spacing } from '@/config/theme';

import { type CouponTerms, formatCouponMinimum, formatCouponValue } from './marketingText';

/** A longer value, such as `¥1,234.56`, does not fit the stub in the heading size. */
const MAX_HEADING_LENGTH = 7;

interface CouponTicketProps
  extends Pick<ComponentProps<typeof Card>, 'onPress' | 'role' | 'aria-checked' | 'children'> {
  coupon: CouponTerms;
  isMuted?: boolean;
  badge?: ReactNode;
  trailing?: ReactNode;
}

export function CouponTicket({ coupon, isMuted, badge, trailing, children, ...cardProps }: CouponTicketProps) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const value = formatCouponValue(coupon, i18n.language);
  const color = isMuted ? 'muted' : 'primaryText';
  return (
    <Card style={styles.ticket} {...cardProps}>
      <View style={[styles.stub, isMuted && styles.mutedStub]}>
        <Text
          variant={value.length > MAX_HEADING_LENGTH ? 'small' : 'heading'}
          weight="bold"
          color={color}
          align="center"
        >
          {value}
        </Text>
        <Text variant="caption" color={color} align="center">
          {formatCouponMinimum(coupon, t)}
        </Text>
      </View>
      <View style={styles.perforation} />
      <Row style={styles.body}>
        <View style={styles.terms}>
          <Row style={styles.titleLine}>
            <Text weight="bold" style={styles.name}>
              {coupon.name}
            </Text>
            {badge}
          </Row>
          <Text variant="caption" color="muted">
            {formatDateRange({ from: coupon.validFrom, to: coupon.validTo }, i18n.language)}
          </Text>
          {children}
        </View>
        {trailing}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ticket: { flexDirection: 'row', padding: 0, borderWidth: 0, overflow: 'hidden' },
  stub: {
    width: 112,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    backgroundColor: colors.primaryTint,
  },
  mutedStub: { backgroundColor: colors.card },
  // iOS draws a dashed border only when all four sides have it.
  perforation: {
    width: 0,
    marginHorizontal: -1,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.background,
  },
  body: { flex: 1, padding: spacing.md },
  terms: { flex: 1, gap: spacing.xs },
  titleLine: { flexWrap: 'wrap', columnGap: 6, rowGap: 2 },
  name: { flexShrink: 1 },
}));

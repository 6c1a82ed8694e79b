import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon, ListRow, Text } from '@/components';
import { sizes, spacing } from '@/config/theme';
import { useAppDispatch, useAppSelector } from '@/store';
import { cartEdited, selectCart } from '@/store/cart';
import { useEdition } from '@/store/edition';
import { convertToHalfWidth, normalizeLicencePlate } from '@/utils/text';

import { TextEntrySheet } from './TextEntrySheet';

const LABEL_FIELDS = {
  tableNo: { name: 'tableNo', icon: 'table-furniture', maxLength: 20, normalize: convertToHalfWidth },
  licencePlate: { name: 'licencePlate', icon: 'car', maxLength: 16, normalize: normalizeLicencePlate },
} as const;

/** The field by which the edition identifies an order, with its value: a table number, a licence plate, or none. */
function useOrderLabel() {
  const { hasTables, hasLicencePlates } = useEdition();
  const field = hasTables ? LABEL_FIELDS.tableNo : LABEL_FIELDS.licencePlate;
  const value = useAppSelector((state) => selectCart(state)[field.name]);
  return hasTables || hasLicencePlates ? { ...field, value } : null;
}

/** `isInCart` gives the look of the cart sheet's rows instead of the compact bar above the grid. */
export function OrderLabelRow({ isInCart, onPress }: { isInCart?: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const label = useOrderLabel();
  if (!label) {
    return null;
  }
  const title = t(`checkout.orderLabel.${label.name}`);
  const value = label.value || t('checkout.orderLabel.notSet');
  return isInCart ? (
    <ListRow icon={label.icon} title={title} subtitle={value} hasChevron onPress={onPress} />
  ) : (
    <Card aria-label={`${title}, ${value}`} onPress={onPress} style={styles.bar}>
      <Icon name={label.icon} color="primaryText" />
      <Text weight="bold">{title}</Text>
      <Text
        weight={label.value ? 'bold' : 'regular'}
        color={label.value ? 'primaryText' : 'muted'}
        align="right"
        numberOfLines={1}
        style={styles.value}
      >
        {value}
      </Text>
      <Icon name="chevron-right" size={20} color="muted" />
    </Card>
  );
}

export function OrderLabelSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const label = useOrderLabel();
  return (
    label && (
      <TextEntrySheet
        title={t(`checkout.orderLabel.${label.name}Title`)}
        label={t(`checkout.orderLabel.${label.name}`)}
        placeholder={t(`checkout.orderLabel.${label.name}Example`)}
        maxLength={label.maxLength}
        autoCapitalize="characters"
        initialText={label.value}
        onSave={(text) => dispatch(cartEdited({ [label.name]: label.normalize(text) }))}
        onClose={onClose}
      />
    )
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: 0,
  },
  value: { flex: 1 },
});

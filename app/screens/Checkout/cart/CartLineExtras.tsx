import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Pill, Row } from '@/components';
import { useAppSelector } from '@/store';
import { type CartLine, listVisitCards, selectCartMember, selectPricingDate, selectSaleLines } from '@/store/cart';
import { selectStaffNames } from '@/store/catalog';
import { useEdition } from '@/store/edition';
import { THOUSANDTHS_PER_UNIT } from '@/utils/quantity';

import type { LineEditor } from './LineEditorSheet';

/** The visit card, staff member and note of a line, as far as the member and the edition offer them. */
export function CartLineExtras({ line, onEdit }: { line: CartLine; onEdit: (editor: LineEditor) => void }) {
  const { t } = useTranslation();
  const edition = useEdition();
  const saleLines = useAppSelector(selectSaleLines);
  const staffName = useAppSelector((state) => selectStaffNames(state).find(({ id }) => id === line.staffId)?.name);
  const hasVisitCard = useAppSelector(
    (state) => listVisitCards(selectCartMember(state), line, selectPricingDate(state)).length > 0
  );
  const visitsLabel = saleLines
    .flatMap(({ line: { id }, visitCard, qtyThousandths }) =>
      id === line.id && visitCard
        ? [t('checkout.line.visitsUsed', { card: visitCard.name, count: qtyThousandths / THOUSANDTHS_PER_UNIT })]
        : []
    )
    .join(' · ');

  const extras = [
    {
      editor: 'visitCard',
      isOffered: hasVisitCard,
      icon: 'ticket-confirmation-outline',
      value: visitsLabel,
      prompt: t('checkout.line.useVisitCard'),
    },
    {
      editor: 'staff',
      isOffered: edition.hasServices && (line.product?.isService ?? true),
      icon: 'account-tie-outline',
      value: staffName,
      prompt: t('checkout.line.pickStaff'),
    },
    {
      editor: 'note',
      isOffered: edition.hasTables,
      icon: 'note-edit-outline',
      value: line.note,
      prompt: t('checkout.line.addNote'),
    },
  ] as const;

  return (
    <Row style={styles.extras}>
      {extras
        .filter(({ isOffered }) => isOffered)
        .map(({ editor, icon, value, prompt }) => (
          <Pill
            key={editor}
            icon={icon}
            label={value || prompt}
            variant={value ? 'tinted' : 'plain'}
            onPress={() => onEdit(editor)}
            style={styles.pill}
          />
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  extras: { flexWrap: 'wrap', rowGap: 0 },
  pill: { maxWidth: '100%' },
});

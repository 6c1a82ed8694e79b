import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components';
import { useAppDispatch, useAppSelector } from '@/store';
import {
  type CartLine,
  type CartLineEdit,
  getUnitPriceCents,
  lineEdited,
  listVisitCards,
  selectCartMember,
  selectPricingDate,
} from '@/store/cart';
import { selectStaffNames } from '@/store/catalog';
import { formatDate } from '@/utils/dates';

import { LineDetailsSheet } from './LineDetailsSheet';
import { TextEntrySheet } from './TextEntrySheet';
import { WeighSheet } from '../entry/WeighSheet';

const MAX_NOTE_LENGTH = 100;

export type LineEditor = 'details' | 'weight' | 'note' | 'staff' | 'visitCard';

interface LineEditorSheetProps {
  line: CartLine;
  editor: LineEditor;
  onClose: () => void;
}

export function LineEditorSheet({ line, editor, onClose }: LineEditorSheetProps) {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const staffNames = useAppSelector(selectStaffNames);
  const visitCards = listVisitCards(useAppSelector(selectCartMember), line, useAppSelector(selectPricingDate));
  const editLine = (edit: CartLineEdit) => dispatch(lineEdited({ lineId: line.id, edit }));

  switch (editor) {
    case 'details':
      return <LineDetailsSheet line={line} onSave={editLine} onClose={onClose} />;
    case 'weight':
      return (
        line.product && (
          <WeighSheet
            product={line.product}
            unitPriceCents={getUnitPriceCents(line)}
            confirmLabel={t('common.confirm')}
            onConfirm={(qtyThousandths) => editLine({ qtyThousandths })}
            onClose={onClose}
          />
        )
      );
    case 'note':
      return (
        <TextEntrySheet
          title={line.name}
          label={t('checkout.line.note')}
          placeholder={t('checkout.line.notePlaceholder')}
          maxLength={MAX_NOTE_LENGTH}
          initialText={line.note}
          onSave={(note) => editLine({ note })}
          onClose={onClose}
        />
      );
    case 'staff':
      return (
        <OptionSheet
          isVisible
          title={t('checkout.line.pickStaff')}
          options={[
            ...staffNames.map(({ id, name }) => ({ value: id, label: name })),
            { value: null, label: t('checkout.line.noStaff') },
          ]}
          value={line.staffId}
          onSelect={(staffId) => editLine({ staffId })}
          onClose={onClose}
        />
      );
    case 'visitCard':
      return (
        <OptionSheet
          isVisible
          title={t('checkout.line.visitCard')}
          options={[
            ...visitCards.map(({ id, name, remainingVisits, expiresAt }) => ({
              value: id,
              label: t('checkout.line.visitsLeft', { card: name, visits: remainingVisits }),
              hint: expiresAt ? t('checkout.validTo', { date: formatDate(expiresAt, i18n.language) }) : undefined,
            })),
            { value: null, label: t('checkout.line.noVisitCard') },
          ]}
          value={
            line.usesVisitCard ? (visitCards.find(({ id }) => id === line.preferredCardId) ?? visitCards[0])?.id : null
          }
          onSelect={(cardId) => editLine({ usesVisitCard: cardId !== null, preferredCardId: cardId ?? null })}
          onClose={onClose}
        />
      );
  }
}

import { useTranslation } from 'react-i18next';

import { type MemberOutput, useErrorMessage } from '@/api';
import { Notice, TextField } from '@/components';
import { usePermission } from '@/store';
import { useEdition } from '@/store/edition';

import type { MemberForm } from './useMemberForm';

interface MemberFieldsProps {
  form: MemberForm;
  member?: MemberOutput;
  hasCardNumber?: boolean;
}

export function MemberFields({ form: { control }, member, hasCardNumber }: MemberFieldsProps) {
  const { t } = useTranslation();
  const { hasLicencePlates } = useEdition();
  const isOwner = usePermission('manageStore');
  const hasValue = !!member && member.balanceCents + member.discountPct + member.remainingVisits > 0;
  const ownerOnlyProps = hasValue && !isOwner && { readOnly: true, hint: t('members.form.ownerOnly') };
  return (
    <>
      <TextField control={control} name="name" label={t('members.form.name')} />
      <TextField
        control={control}
        name="phone"
        label={t('members.form.phone')}
        keyboardType="phone-pad"
        {...ownerOnlyProps}
      />
      {(hasLicencePlates || !!member?.licencePlate) && (
        <TextField
          control={control}
          name="licencePlate"
          label={t('members.form.licencePlate')}
          placeholder={t('common.optional')}
          autoCapitalize="characters"
        />
      )}
      <TextField
        control={control}
        name="birthday"
        label={t('members.form.birthday')}
        placeholder={t('members.form.birthdayPlaceholder')}
        keyboardType="number-pad"
      />
      {hasCardNumber && (
        <TextField
          control={control}
          name="cardNumber"
          label={t('members.form.cardNumber')}
          placeholder={t('common.optional')}
          hint={t('members.form.cardNumberHint')}
          autoCapitalize="characters"
          {...ownerOnlyProps}
        />
      )}
    </>
  );
}

interface DuplicateNoticeProps {
  form: MemberForm;
  actionLabel: string;
  onPress: (existingMemberId: string) => void;
}

/** Leads to the member who already has the typed phone or card number. */
export function DuplicateNotice({ form: { duplicateError }, actionLabel, onPress }: DuplicateNoticeProps) {
  const getErrorMessage = useErrorMessage();
  return duplicateError ? (
    <Notice
      message={getErrorMessage(duplicateError)}
      action={{ label: actionLabel, onPress: () => onPress(String(duplicateError.details.memberId)) }}
    />
  ) : null;
}

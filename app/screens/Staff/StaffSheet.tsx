import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, type StaffOutput, useCreateStaffMutation, useErrorMessage, useUpdateStaffMutation } from '@/api';
import { BottomSheet, FieldFrame, ListGroup, SubmitButton, SwitchField, TextField, useToast } from '@/components';

import { ActivationButton } from './ActivationButton';
import { buildStaffValues, PERMISSIONS, staffSchema } from './staffForm';

interface StaffSheetProps {
  /** Leave it out to add a clerk. */
  staff?: StaffOutput;
  onClose(): void;
}

function isPhoneError(error: unknown): boolean {
  return hasErrorCode(error, 'phone_active_elsewhere', 'duplicate_staff_phone');
}

export function StaffSheet({ staff, onClose }: StaffSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const [createStaff, creation] = useCreateStaffMutation();
  const [updateStaff, update] = useUpdateStaffMutation();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(staffSchema),
    defaultValues: buildStaffValues(staff),
  });
  const isOwner = staff?.role === 'owner';

  const save = handleSubmit(async ({ name, phone, permissions }) => {
    const { data, error } = await (staff
      ? updateStaff({ staffId: staff.id, staffPatch: isOwner ? { name } : { name, permissions } })
      : createStaff({ staffInput: { name, phone, permissions } }));
    if (data) {
      showToast(staff ? t('common.saved') : t('account.staff.added', { name }));
      onClose();
    } else if (isPhoneError(error)) {
      setError('phone', { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  });
  const error = creation.error ?? update.error;

  return (
    <BottomSheet
      isVisible
      title={t(staff ? 'account.staff.edit' : 'account.staff.add')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          label={t('common.save')}
          error={!isPhoneError(error) && error}
          isLoading={formState.isSubmitting}
          onPress={save}
        />
      }
    >
      <TextField
        control={control}
        name="name"
        label={t('account.staff.name')}
        hint={t('account.staff.nameHint')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="phone"
        label={t('account.signIn.phone')}
        hint={t(staff ? 'account.staff.phoneFixedHint' : 'account.staff.phoneHint')}
        prefix="+86"
        keyboardType="phone-pad"
        readOnly={staff !== undefined}
      />
      {!isOwner && (
        <FieldFrame label={t('account.staff.permissionsTitle')}>
          <ListGroup>
            {PERMISSIONS.map((permission) => (
              <SwitchField
                key={permission}
                control={control}
                name={`permissions.${permission}`}
                label={t(`account.permissions.${permission}.name`)}
                hint={t(`account.permissions.${permission}.hint`)}
              />
            ))}
          </ListGroup>
        </FieldFrame>
      )}
      {staff && !isOwner && <ActivationButton clerk={staff} onChanged={onClose} />}
    </BottomSheet>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { type Control, type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { type StorePatch, useUpdateStoreMutation } from '@/api';
import { BottomSheet, SubmitButton, useToast } from '@/components';

export interface SettingSheetProps {
  onClose(): void;
}

interface StoreSettingSheetProps<Values extends FieldValues> extends SettingSheetProps {
  title: string;
  /** Converts the form's values to the fields to change. */
  schema: z.ZodType<StorePatch, Values>;
  defaultValues: DefaultValues<Values>;
  children(control: Control<Values, unknown, StorePatch>): ReactNode;
}

/** A form that saves some of the store's settings. */
export function StoreSettingSheet<Values extends FieldValues>({
  title,
  schema,
  defaultValues,
  onClose,
  children,
}: StoreSettingSheetProps<Values>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [updateStore, { error }] = useUpdateStoreMutation();
  const { control, formState, handleSubmit } = useForm<Values, unknown, StorePatch>({
    resolver: zodResolver(schema),
    defaultValues,
  });

  const save = handleSubmit(async (storePatch) => {
    const { data } = await updateStore({ storePatch });
    if (data) {
      showToast(t('common.saved'));
      onClose();
    }
  });

  return (
    <BottomSheet
      isVisible
      title={title}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton label={t('common.save')} error={error} isLoading={formState.isSubmitting} onPress={save} />}
    >
      {children(control)}
    </BottomSheet>
  );
}

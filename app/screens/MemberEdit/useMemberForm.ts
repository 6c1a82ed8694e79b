import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { hasErrorCode, type MemberOutput, useCreateMemberMutation, useUpdateMemberMutation } from '@/api';

import { buildMemberSchema, getDefaultValues } from './memberSchema';

interface MemberFormOptions {
  /** Absent when adding a member. */
  member?: MemberOutput;
  search?: string;
  onSaved: (memberId: string) => void;
}

export function useMemberForm({ member, search, onSaved }: MemberFormOptions) {
  const [createMember, creation] = useCreateMemberMutation();
  const [updateMember, update] = useUpdateMemberMutation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(buildMemberSchema(member)),
    defaultValues: getDefaultValues(member, search),
  });
  const { error, isLoading } = member ? update : creation;
  const isDuplicate = hasErrorCode(error, 'duplicate_member_phone', 'duplicate_card_number');

  const submit = handleSubmit(async (values) => {
    const { data } = member
      ? await updateMember({ memberId: member.id, memberPatch: { ...values, phone: values.phone || null } })
      : await createMember({ memberInput: values });
    if (data) {
      onSaved(data.id);
    }
  });

  return {
    control,
    submit,
    isLoading,
    isDirty: formState.isDirty,
    error: isDuplicate ? undefined : error,
    duplicateError: isDuplicate ? error : undefined,
  };
}

export type MemberForm = ReturnType<typeof useMemberForm>;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isUnansweredError, type MemberFilter, useCountCouponRecipientsQuery, useIssueCouponMutation } from '@/api';
import { CheckIndicator, Screen, StackHeader, SubmitButton, SwitchRow, useToast } from '@/components';
import type { StackScreenProps } from '@/navigation';
import { toggleId } from '@/screens/Marketing/MultiSelectInput';
import { MemberFilterPills } from '@/screens/Members/MemberFilterPills';
import { MemberResults } from '@/screens/Members/MemberResults';
import { MemberRow } from '@/screens/Members/MemberRow';
import { MemberSearchBox } from '@/screens/Members/MemberSearchBox';
import { useClientRef } from '@/store';

export function CouponIssueScreen({ navigation, route }: StackScreenProps<'CouponIssue'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { couponId } = route.params;
  const { sendOnce } = useClientRef(`couponIssue/${couponId}`);
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<MemberFilter>('all');
  const [isForEveryone, setIsForEveryone] = useState(false);
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const countQuery = useCountCouponRecipientsQuery({ couponId, filter }, { skip: !isForEveryone });
  const [issueCoupon, { error, isLoading }] = useIssueCouponMutation();
  const recipientCount = isForEveryone ? countQuery.currentData?.recipientCount ?? 0 : memberIds.length;

  async function submit() {
    const recipients = isForEveryone ? { filter } : { memberIds };
    const { data } = await sendOnce((clientRef) =>
      issueCoupon({ couponId, couponIssueInput: { clientRef, ...recipients } })
    );
    if (data) {
      showToast(t('marketing.issue.done', { count: data.issuedCount }), 'success');
      navigation.goBack();
    }
  }

  const footer = (
    <SubmitButton
      label={t('marketing.issue.submit', { count: recipientCount })}
      error={error ?? countQuery.error}
      isLoading={isLoading || countQuery.isLoading}
      // After a lost reply everyone may already hold the coupon, and only a retry confirms that.
      isDisabled={recipientCount === 0 && !isUnansweredError(error)}
      onPress={submit}
    />
  );
  return (
    <Screen header={<StackHeader title={t('marketing.issue.title')} />} footer={footer} isScrollable={false}>
      <MemberFilterPills value={filter} onChange={setFilter} />
      <SwitchRow
        label={
          filter === 'all'
            ? t('marketing.issue.toAll')
            : t('marketing.issue.toEveryone', { filter: t(`members.filters.${filter}`) })
        }
        hint={t('marketing.issue.toEveryoneHint')}
        value={isForEveryone}
        onChange={setIsForEveryone}
      />
      {!isForEveryone && (
        <MemberSearchBox
          value={search}
          onChangeText={setSearch}
          onMatch={(id) => setMemberIds((ids) => [...new Set([...ids, id])])}
        />
      )}
      <MemberResults
        search={isForEveryone ? '' : search}
        filter={filter}
        renderMember={(member) =>
          isForEveryone ? (
            <MemberRow member={member} />
          ) : (
            <MemberRow
              member={member}
              role="checkbox"
              aria-checked={memberIds.includes(member.id)}
              leading={<CheckIndicator isChecked={memberIds.includes(member.id)} />}
              onPress={() => setMemberIds(toggleId(memberIds, member.id))}
            />
          )
        }
      />
    </Screen>
  );
}

import { skipToken } from '@reduxjs/toolkit/query';

import { useGetMemberQuery } from '@/api';
import { useAppSelector } from '@/store';
import { selectCartMember } from '@/store/cart';

/** Keeps the attached member current. The cart slice takes the result of each request. */
export function useMemberRefresh(): void {
  const memberId = useAppSelector((state) => selectCartMember(state)?.id);
  useGetMemberQuery(memberId ? { memberId } : skipToken, { refetchOnMountOrArgChange: true });
}

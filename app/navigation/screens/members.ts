import type { MemberFilter } from '@/api';
import { MemberDetailScreen } from '@/screens/MemberDetail';
import { MemberEditScreen } from '@/screens/MemberEdit';
import { MemberLedgerScreen } from '@/screens/MemberLedger';
import { MemberListScreen, MembersScreen } from '@/screens/Members';

import type { StackScreenTable, TabScreenTable } from '../types';

export type MembersStackParams = {
  MemberDetail: { memberId: string };
  /** `search` is the text that found nobody, from which a new member's form starts. */
  MemberEdit: { memberId?: string; search?: string } | undefined;
  MemberLedger: { memberId: string };
  MemberList: { filter?: MemberFilter; joinedFrom?: string; joinedTo?: string } | undefined;
};

export type MembersTabParams = {
  Members: { filter?: MemberFilter } | undefined;
};

export const membersScreens: StackScreenTable<MembersStackParams> = {
  MemberDetail: { component: MemberDetailScreen },
  MemberEdit: { component: MemberEditScreen },
  MemberLedger: { component: MemberLedgerScreen },
  MemberList: { component: MemberListScreen },
};

export const membersTabs: TabScreenTable<MembersTabParams> = { Members: MembersScreen };

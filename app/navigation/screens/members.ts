import type { StackScreenTable, TabScreenTable } from '../types';

export type MembersStackParams = {
  MemberDetail: { memberId: string };
  MemberEdit: { memberId?: string } | undefined;
  MemberList: { filter?: string; joinedFrom?: string; joinedTo?: string } | undefined;
};

export type MembersTabParams = {
  Members: { filter?: string } | undefined;
};

export const membersScreens: StackScreenTable<MembersStackParams> = {};

export const membersTabs: TabScreenTable<MembersTabParams> = {};

import type { MemberDetailOutput, MemberOutput } from '@/api';

/** These sheets are mounted only while open, so that each opening has a blank form. */
export interface MemberSheetProps {
  member: MemberOutput;
  onClose: () => void;
}

export type SheetName =
  | 'code'
  | 'topUp'
  | 'sellCard'
  | 'settleDebt'
  | 'adjustPoints'
  | 'exchangePoints'
  | 'opening'
  | 'balanceReturn';

export interface MemberActionsProps {
  member: MemberDetailOutput;
  onOpenSheet: (name: SheetName) => void;
}

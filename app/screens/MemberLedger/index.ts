export { MemberLedgerScreen } from './MemberLedgerScreen';

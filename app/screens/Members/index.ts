export { MemberListScreen } from './MemberListScreen';
export { MembersScreen } from './MembersScreen';

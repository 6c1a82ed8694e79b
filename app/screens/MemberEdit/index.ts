export { MemberEditScreen } from './MemberEditScreen';

export { ShiftHistoryScreen } from './ShiftHistoryScreen';

export { CardPlanEditScreen } from './CardPlanEditScreen';

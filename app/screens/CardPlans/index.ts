export { CardPlansScreen } from './CardPlansScreen';

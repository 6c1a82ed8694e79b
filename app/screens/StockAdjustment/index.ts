export { StockAdjustmentScreen } from './StockAdjustmentScreen';

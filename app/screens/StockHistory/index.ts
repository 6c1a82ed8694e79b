export { StockHistoryScreen } from './StockHistoryScreen';

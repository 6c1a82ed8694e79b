export { StoreSetupScreen } from './StoreSetupScreen';

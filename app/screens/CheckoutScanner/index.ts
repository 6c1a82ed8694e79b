export { CheckoutScannerScreen } from './CheckoutScannerScreen';

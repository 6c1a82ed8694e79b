export { ScannerScreen } from './ScannerScreen';
export { ScannerView } from './ScannerView';
export { useScanCode } from './useScanCode';
export { WedgeInput } from './WedgeInput';

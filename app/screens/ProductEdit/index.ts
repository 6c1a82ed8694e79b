export { ProductEditScreen } from './ProductEditScreen';

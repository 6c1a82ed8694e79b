export { PhotoCaptureSheet } from './PhotoCaptureSheet';

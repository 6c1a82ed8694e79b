export { AboutScreen } from './AboutScreen';
export { LicencesScreen } from './LicencesScreen';

export { FirstLaunchScreen } from './FirstLaunchScreen';
export { PrivacyScreen } from './PrivacyScreen';

export { CampaignEditScreen } from './CampaignEditScreen';

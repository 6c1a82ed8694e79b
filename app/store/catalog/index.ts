export { searchProducts } from './search';
export * from './selectors';
export { omitCost, productCreated } from './slice';
export { refreshCampaigns, refreshCatalog } from './thunks';
export type * from './types';

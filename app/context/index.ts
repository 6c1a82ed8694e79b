export type * from './bluetooth';
export type * from './services';
export { ServicesContext, useServices } from './ServicesContext';

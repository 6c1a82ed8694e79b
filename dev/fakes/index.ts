export { createFakeServices, type FakeServices } from './createFakeServices';
export type { Observable } from './Observable';
export { writeStoredSession, writeStoredSlice } from './storedState';

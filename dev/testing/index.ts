export { createFakeServices, writeStoredSlice } from '../fakes';
export { advanceTime, renderApp, renderComponent, type RenderedApp } from './renderApp';
export { buildClerkSession, buildSession } from './sessions';
export { NO_REPLY, type RecordedRequest, replyWithError, StandInServer } from './StandInServer';
export { startAppStore, TEST_NOW } from './startAppStore';

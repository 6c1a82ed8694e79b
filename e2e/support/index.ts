export { expect } from '@playwright/test';
export { type Account, createClerk, createOwner, generatePhoneNumber } from './accounts';
export { ApiClient } from './ApiClient';
export { getButton, pressButtons } from './buttons';
export { test } from './fixtures';
export type { Phone } from './Phone';

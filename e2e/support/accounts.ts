import { randomInt } from 'node:crypto';

import type { Permission, Session } from '@/api';

import { ApiClient } from './ApiClient';

/** A staff member, with an API client that acts as them. */
export interface Account extends Session {
  phoneNumber: string;
  api: ApiClient;
}

export type StoreInput = Partial<Pick<Session['store'], 'name' | 'industry' | 'edition'>>;

/** The number is random, so that workers and runs can share a database. */
export function generatePhoneNumber(): string {
  return String(17_000_000_000 + randomInt(1_000_000_000));
}

async function signIn(baseUrl: string, phone: string): Promise<ApiClient> {
  const { token } = await new ApiClient(baseUrl).post<{ token: string }>('/dev/sign-in', { phone });
  return new ApiClient(baseUrl, token);
}

export async function loadAccount(baseUrl: string, phoneNumber: string): Promise<Account> {
  const api = await signIn(baseUrl, phoneNumber);
  return { ...(await api.get<Session>('/auth/session')), phoneNumber, api };
}

export async function createOwner(baseUrl: string, store: StoreInput = {}): Promise<Account> {
  const phoneNumber = generatePhoneNumber();
  const setupApi = await signIn(baseUrl, phoneNumber);
  await setupApi.post('/stores', { name: 'Sunrise Fruit', industry: 'produce', ...store });
  return loadAccount(baseUrl, phoneNumber);
}

export async function createClerk(owner: Account, permissions: Permission[] = [], name = 'Lin'): Promise<Account> {
  const phone = generatePhoneNumber();
  await owner.api.post('/staff', { phone, name, permissions });
  return loadAccount(owner.api.baseUrl, phone);
}

import type { Session, SignInOutput } from '@/api';

export const API_URL: string =
  new URLSearchParams(location.search).get('api') ?? import.meta.env.VITE_API_URL ?? 'http://127.0.0.1:8000';

export async function requestJson<Result>(path: string, body?: object, token?: string): Promise<Result> {
  const response = await fetch(API_URL + path, {
    method: body ? 'POST' : 'GET',
    headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${path} answered ${response.status}: ${await response.text()}`);
  }
  return response.json();
}

/** Signs in without an SMS code, which only the server's dev entry allows. */
export async function requestSession(phone: string): Promise<{ token: string; session: Session }> {
  const { token, staff, store } = await requestJson<SignInOutput>('/dev/sign-in', { phone });
  if (!staff || !store) {
    throw new Error(`phone ${phone} is not active in a store`);
  }
  return { token, session: { staff, store } };
}

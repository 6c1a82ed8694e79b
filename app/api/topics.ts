import { createAction } from '@reduxjs/toolkit';

/** A topic is a server router's tag, a live event's name and a cache tag. */
export const TOPICS = [
  'store',
  'staff',
  'catalog',
  'marketing',
  'members',
  'orders',
  'payments',
  'reports',
  'shifts',
] as const;

export type Topic = (typeof TOPICS)[number];

const ORDER_TOPICS: Topic[] = ['orders', 'payments', 'catalog', 'marketing', 'members', 'reports', 'shifts'];

/** The topics that a write under a router tag can change, where that is more than the tag itself. */
const AFFECTED_TOPICS: Record<string, Topic[]> = {
  members: ['members', 'marketing', 'reports', 'shifts'],
  marketing: ['marketing', 'members'],
  orders: ORDER_TOPICS,
  payments: ORDER_TOPICS,
  refunds: ORDER_TOPICS,
  imports: ['catalog', 'members', 'reports'],
};

export function isTopic(value: unknown): value is Topic {
  return TOPICS.some((topic) => topic === value);
}

export function getAffectedTopics(tag: string): Topic[] {
  return AFFECTED_TOPICS[tag] ?? [tag].filter(isTopic);
}

/** Server data may have changed: after this phone's own write, a live event or a reconnection. */
export const topicsChanged = createAction<readonly Topic[]>('api/topicsChanged');

import type { CardPlanType } from '@/api';

export const PLAN_TYPES: readonly CardPlanType[] = ['stored_value', 'discount', 'visit'];

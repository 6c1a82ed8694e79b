import type { account as source } from '../en/account';
import type { ChineseTranslation } from '../types';

export const account: ChineseTranslation<typeof source> = {};

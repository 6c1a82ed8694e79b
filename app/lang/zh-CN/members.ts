import type { members as source } from '../en/members';
import type { ChineseTranslation } from '../types';

export const members: ChineseTranslation<typeof source> = {};

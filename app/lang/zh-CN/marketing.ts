import type { marketing as source } from '../en/marketing';
import type { ChineseTranslation } from '../types';

export const marketing: ChineseTranslation<typeof source> = {};

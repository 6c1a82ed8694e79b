import type { marketingErrors as source } from '../../en/errors/marketing';
import type { ChineseTranslation } from '../../types';

export const marketingErrors: ChineseTranslation<typeof source> = {};

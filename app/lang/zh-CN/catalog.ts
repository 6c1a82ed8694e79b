import type { catalog as source } from '../en/catalog';
import type { ChineseTranslation } from '../types';

export const catalog: ChineseTranslation<typeof source> = {};

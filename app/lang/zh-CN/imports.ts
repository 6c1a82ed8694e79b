import type { imports as source } from '../en/imports';
import type { ChineseTranslation } from '../types';

export const imports: ChineseTranslation<typeof source> = {};

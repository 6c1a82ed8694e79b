import type { catalogErrors as source } from '../../en/errors/catalog';
import type { ChineseTranslation } from '../../types';

export const catalogErrors: ChineseTranslation<typeof source> = {};

import type { importsErrors as source } from '../../en/errors/imports';
import type { ChineseTranslation } from '../../types';

export const importsErrors: ChineseTranslation<typeof source> = {};

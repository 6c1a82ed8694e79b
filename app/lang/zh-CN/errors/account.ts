import type { accountErrors as source } from '../../en/errors/account';
import type { ChineseTranslation } from '../../types';

export const accountErrors: ChineseTranslation<typeof source> = {};

import type { membersErrors as source } from '../../en/errors/members';
import type { ChineseTranslation } from '../../types';

export const membersErrors: ChineseTranslation<typeof source> = {};
